import fc from 'fast-check';

import { createJackFrames, createPushupFrames, createSquatFrames } from '../../../dev/figure';
import { JOINT_NAMES } from '../../types';
import { countReps, replayFrames } from '../countReps';
import { assessFraming } from '../framing';
import { JACK, PUSHUP, SQUAT, updateJoints } from './frameFactories';

const CORRUPTIONS = {
  'NaN coordinates': frames => updateJoints(frames, /Ankle/, () => ({ x: NaN })),
  'infinite coordinates': frames => updateJoints(frames, /Shoulder/, () => ({ y: Infinity })),
  'NaN confidence': frames => updateJoints(frames, /./, () => ({ c: NaN })),
  'NaN world coordinates': frames =>
    updateJoints(frames, /./, () => ({ world: { x: 0, y: 0, z: NaN } })),
  'coincident points': frames =>
    updateJoints(frames, /./, () => ({ x: 0.5, y: 0.5, world: undefined })),
  'missing joints': frames =>
    frames.map(frame => ({ ...frame, joints: { nose: frame.joints.nose } })),
  'a NaN aspect ratio': frames => frames.map(frame => ({ ...frame, aspectRatio: NaN })),
};

describe.each([
  [PUSHUP, createPushupFrames({ repCount: 2 })],
  [SQUAT, createSquatFrames({ repCount: 2 })],
  [JACK, createJackFrames({ repCount: 2 })],
])('%j', (config, validFrames) => {
  describe.each(Object.entries(CORRUPTIONS))('with %s', (_description, corruptFrames) => {
    const frames = corruptFrames(validFrames);

    it('counts nothing', () => {
      expect(countReps(frames, config).attempts).toEqual([]);
    });

    it('is not ready', () => {
      expect(assessFraming(frames[0], config).status).not.toBe('ready');
    });
  });

  it.each([
    ['repeated', () => 100],
    ['backward', t => -t],
    ['NaN', () => NaN],
  ])('counts nothing with %s timestamps', (_description, mapTime) => {
    const frames = validFrames.map(frame => ({ ...frame, t: mapTime(frame.t) }));

    expect(countReps(frames, config).attempts).toEqual([]);
  });

  it('counts each rep once when every frame arrives twice', () => {
    expect(
      countReps(
        validFrames.flatMap(frame => [frame, frame]),
        config,
      ).reps,
    ).toBe(2);
  });

  it('continues after the clock restarts', () => {
    expect(countReps([...validFrames, ...validFrames], config).reps).toBe(4);
  });

  it('adds no rep and keeps the depth in range when one joint has arbitrary values', () => {
    const frameIndex = fc.nat(validFrames.length - 1);
    const changes = fc.record(
      { x: fc.double(), y: fc.double(), c: fc.double() },
      { requiredKeys: [] },
    );

    const property = fc.property(
      frameIndex,
      fc.constantFrom(...JOINT_NAMES),
      changes,
      (corruptIndex, name, values) => {
        const frames = updateJoints(validFrames, new RegExp(name), (_joint, _frame, index) =>
          index === corruptIndex ? values : {},
        );
        return replayFrames(frames, config).every(
          ({ reps, depthPct }) => reps <= 2 && depthPct >= 0 && depthPct <= 100,
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
