import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { readManifest } from '../manifest';
import { getCachePath, writeCacheFile } from '../poseCache';
import { readTrace } from '../trace';

const directory = mkdtempSync(path.join(tmpdir(), 'fullrep-evaluate-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeFile(name, contents) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, contents);
  return filePath;
}

describe('readManifest', () => {
  const entry = { file: 'clip.mp4', exercise: 'squat' };
  const filePath = writeFile(entry.file, '');
  const parseManifest = text => readManifest(writeFile('manifest.json', text));

  it('resolves the file of a minimal entry against the manifest directory', () => {
    expect(parseManifest(JSON.stringify([entry]))).toEqual([{ ...entry, filePath }]);
  });

  it('accepts a byte order mark', () => {
    expect(parseManifest(`\uFEFF${JSON.stringify([entry])}`)).toHaveLength(1);
  });

  it('names a missing manifest', () => {
    expect(() => readManifest(path.join(directory, 'absent.json'))).toThrow(
      /File not found: .*absent\.json/,
    );
  });

  it.each([
    ['invalid JSON', '[{', /Cannot read .*manifest\.json as JSON/],
    ['an object', '{}', /at the root: .*expected array/],
    [
      'an unknown exercise',
      JSON.stringify([entry, { ...entry, exercise: 'plank' }]),
      /at \[1\]\.exercise/,
    ],
    [
      'a missing clip',
      JSON.stringify([{ ...entry, file: 'absent.mp4' }]),
      /File not found: .*absent\.mp4/,
    ],
  ])('rejects %s', (_, text, expectedMessage) => {
    expect(() => parseManifest(text)).toThrow(expectedMessage);
  });
});

describe('readTrace', () => {
  const leftWrist = { x: 0.25, y: 0.4, c: 0.9, world: { x: 0.3, y: 0.1, z: 0.2 } };
  const frames = [0, 33, 67, 100, 133, 167, 200].map(t => ({ t, joints: { leftWrist } }));
  const tracePath = writeFile('trace.json', JSON.stringify(frames));

  it('reads a compressed trace', () => {
    expect(readTrace(writeFile('trace.json.gz', gzipSync(JSON.stringify(frames))))).toEqual(frames);
  });

  it.each([
    [10, [0, 100, 200]],
    [15, [0, 67, 133, 200]],
    [30, [0, 33, 67, 100, 133, 167, 200]],
    [60, [0, 33, 67, 100, 133, 167, 200]],
  ])('at %i fps keeps the frames at %j', (fps, expectedTimes) => {
    expect(readTrace(tracePath, { fps }).map(frame => frame.t)).toEqual(expectedTimes);
  });

  it('flips x and swaps sides when mirrored', () => {
    const [{ joints }] = readTrace(tracePath, { isMirrored: true });

    expect(joints).toEqual({
      rightWrist: { x: 0.75, y: 0.4, c: 0.9, world: { x: -0.3, y: 0.1, z: 0.2 } },
    });
  });

  it('names a malformed frame', () => {
    expect(() => readTrace(writeFile('malformed.json', '[{"joints":{}}]'))).toThrow('at [0].t');
  });
});

describe('the pose cache', () => {
  const task = { videoPath: writeFile('original.mp4', 'content') };

  it('shares one path between files with the same content', async () => {
    const copy = { videoPath: writeFile('copy.mp4', 'content') };

    expect(await getCachePath(copy, 'pipeline')).toBe(await getCachePath(task, 'pipeline'));
  });

  it.each([
    ['content', { videoPath: writeFile('other.mp4', 'other content') }, 'pipeline'],
    ['frame rate', { ...task, fps: 15 }, 'pipeline'],
    ['mirroring', { ...task, isMirrored: true }, 'pipeline'],
    ['pipeline hash', task, 'other pipeline'],
  ])('changes the path with the %s', async (_, changedTask, pipelineHash) => {
    expect(await getCachePath(changedTask, pipelineHash)).not.toBe(
      await getCachePath(task, 'pipeline'),
    );
  });

  it('stores frames as a trace', () => {
    const cachePath = path.join(directory, 'cache', 'key.json.gz');
    const frames = [{ t: 0, aspectRatio: 1.5, joints: {} }];

    writeCacheFile(cachePath, frames);

    expect(readTrace(cachePath)).toEqual(frames);
  });
});
