import path from 'node:path';

import { parseCommandLine } from '../commandLine';

const WORKING_DIRECTORY = path.resolve('/clips');

function parseArguments(text) {
  return parseCommandLine(text.split(' '), WORKING_DIRECTORY);
}

describe('parseCommandLine', () => {
  it('resolves paths against the working directory', () => {
    expect(parseArguments('manifest.json --output ../result.json')).toEqual({
      manifestPath: path.resolve('/clips/manifest.json'),
      outputPath: path.resolve('/result.json'),
    });
  });

  it('reads the evaluation options', () => {
    expect(parseArguments('manifest.json --strictness strict --fps 7.5 --mirror')).toMatchObject({
      strictness: 'strict',
      fps: 7.5,
      isMirrored: true,
    });
  });

  it.each([
    ['--mirror', 'Expected one MANIFEST path; received 0'],
    ['first.json second.json', 'Expected one MANIFEST path; received 2'],
    ['manifest.json --fps 0', '--fps must be a positive number; received "0"'],
    ['manifest.json --fps fast', '--fps must be a positive number; received "fast"'],
    ['manifest.json --strictness hard', 'one of forgiving, standard, strict; received "hard"'],
    ['manifest.json --speed', "Unknown option '--speed'"],
  ])('rejects "%s"', (text, expectedMessage) => {
    expect(() => parseArguments(text)).toThrow(expectedMessage);
  });
});
