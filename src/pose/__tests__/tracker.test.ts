import { createDetectorOutputs, createLandmarkOutputs } from '../../../dev/pose/syntheticOutputs';
import { completeStep, createPoseTracker, prepareInput, startFrame } from '..';

const IMAGE = { width: 640, height: 480, rotationDegrees: 0, isMirrored: false, timestampMs: 0 };
const BODY = { hipCenter: { x: 0.5, y: 0.5 }, scalePoint: { x: 0.5, y: 0.1 } };
const UNCERTAIN_BODY = { ...BODY, presence: 0.95 };
const JUMPED_BODY = { ...BODY, joint: { x: 0.62, y: 0.5 } };
const CENTER_DETECTION = { hipCenter: { x: 0.5, y: 0.5 }, scalePoint: { x: 0.5, y: 0.2 } };
const NEARBY_DETECTION = { hipCenter: { x: 0.6, y: 0.5 }, scalePoint: { x: 0.6, y: 0.2 } };
const DISTANT_DETECTION = { hipCenter: { x: 0.8, y: 0.5 }, scalePoint: { x: 0.8, y: 0.2 } };
const ALL_STAGES = ['track', 'detect', 'acquire'];

/** Answers each stage with the outputs for the body of the same name. */
function runFrame(
  tracker,
  { track = BODY, detect = CENTER_DETECTION, acquire = BODY, ...image } = {},
) {
  const outputsByStage = {
    track: createLandmarkOutputs(track),
    detect: createDetectorOutputs(detect),
    acquire: createLandmarkOutputs(acquire),
  };
  const stages = [];
  let step = startFrame(tracker, { ...IMAGE, ...image });
  while (!step.isDone) {
    stages.push(step.stage);
    step = completeStep(tracker, step, outputsByStage[step.stage]);
  }
  return { stages, frame: step.frame };
}

function createActiveTracker() {
  const tracker = createPoseTracker();
  runFrame(tracker);
  return tracker;
}

describe('without a track', () => {
  it('detects a body and reports its joints in the same frame', () => {
    const { frame } = runFrame(createPoseTracker(), { detect: NEARBY_DETECTION });

    expect(frame.joints.nose.x).toBeCloseTo(0.6);
  });

  it('reports the timestamp, the upright aspect ratio and no joints for an empty image', () => {
    const { frame } = runFrame(createPoseTracker(), {
      detect: null,
      rotationDegrees: 90,
      timestampMs: 40,
    });

    expect(frame).toEqual({ t: 40, aspectRatio: 0.75, joints: {} });
  });

  it('discards a detection in which the landmark model finds no body', () => {
    const { frame } = runFrame(createPoseTracker(), { acquire: { ...BODY, presence: 0.1 } });

    expect(frame.joints).toEqual({});
  });

  it('gives the detector values from -1 to 1', () => {
    const tracker = createPoseTracker();
    const whitePixels = new Float32Array(224 * 168 * 3).fill(1);

    const input = prepareInput(tracker, startFrame(tracker, IMAGE), whitePixels);

    expect(new Set(input)).toEqual(new Set([-1, 1]));
  });
});

describe('with a track', () => {
  it('runs only the landmark model', () => {
    expect(runFrame(createActiveTracker()).stages).toEqual(['track']);
  });

  it('moves the region with the body', () => {
    const tracker = createActiveTracker();
    runFrame(tracker, {
      track: { hipCenter: { x: 0.55, y: 0.5 }, scalePoint: { x: 0.55, y: 0.1 } },
    });

    expect(startFrame(tracker, IMAGE).plan.region.center).toEqual({ x: 344, y: 240 });
  });

  it('detects again in the frame that loses the body', () => {
    const { stages } = runFrame(createActiveTracker(), { track: { ...BODY, presence: 0.1 } });

    expect(stages).toEqual(ALL_STAGES);
  });

  it('runs only the detector after the body has left', () => {
    const tracker = createActiveTracker();
    runFrame(tracker, { track: { ...BODY, presence: 0.1 }, detect: null });

    expect(runFrame(tracker, { detect: null }).stages).toEqual(['detect']);
  });
});

describe('verification', () => {
  it.each([
    ['a displacement of 10 percent', { ...BODY, joint: { x: 0.6, y: 0.5 } }, ['track']],
    ['a displacement of 12 percent', JUMPED_BODY, ALL_STAGES],
    ['a presence of 0.998', { ...BODY, presence: 0.998 }, ['track']],
    ['a presence of 0.996', { ...BODY, presence: 0.996 }, ALL_STAGES],
  ])('selects the stages for %s', (_, track, expectedStages) => {
    expect(runFrame(createActiveTracker(), { track }).stages).toEqual(expectedStages);
  });

  it.each([
    [1499, ['track']],
    [1500, ALL_STAGES],
  ])('of a pose that is still uncertain after %i ms runs %j', (timestampMs, expectedStages) => {
    const tracker = createActiveTracker();
    runFrame(tracker, { track: UNCERTAIN_BODY });

    expect(runFrame(tracker, { track: UNCERTAIN_BODY, timestampMs }).stages).toEqual(
      expectedStages,
    );
  });

  it('repeats 200 ms after a jump that left the pose uncertain', () => {
    const tracker = createActiveTracker();
    const track = { ...JUMPED_BODY, presence: 0.95 };
    runFrame(tracker, { track, detect: null });

    expect(runFrame(tracker, { track, timestampMs: 200 }).stages).toEqual(ALL_STAGES);
  });

  it('adopts a detected pose of the same body with a higher presence', () => {
    const { frame } = runFrame(createActiveTracker(), {
      track: UNCERTAIN_BODY,
      detect: NEARBY_DETECTION,
    });

    expect(frame.joints.nose.x).toBeCloseTo(0.6);
  });

  it.each([
    ['nobody', { detect: null }],
    ['another person', { detect: DISTANT_DETECTION }],
    [
      'a pose with a lower presence',
      { detect: NEARBY_DETECTION, acquire: { ...BODY, presence: 0.9 } },
    ],
  ])('keeps the tracked pose when the detector finds %s', (_, results) => {
    const { frame } = runFrame(createActiveTracker(), { track: UNCERTAIN_BODY, ...results });

    expect(frame.joints.nose.x).toBeCloseTo(0.5);
  });

  it('leaves an improbable pose for a person elsewhere in the image', () => {
    const { frame } = runFrame(createActiveTracker(), {
      track: { ...BODY, presence: 0.85 },
      detect: DISTANT_DETECTION,
    });

    expect(frame.joints.nose.x).toBeCloseTo(0.8);
  });
});
