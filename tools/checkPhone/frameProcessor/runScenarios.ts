import type { Frame } from 'react-native-vision-camera';

import { type BufferOrientation, RESIZER_COUNT } from '../../../src/pose';
import { createPoseWorklet } from '../../../src/services/device/poseSource/createPoseWorklet';
import type { InferenceResources } from '../../../src/services/device/poseSource/inferenceResources';
import type { Point, PoseFrame } from '../../../src/types';
import { markAsHostValue } from '../../hermes/isolateWorklet';
import { createFakeModel, createFakeResizer } from './nativeStandIns';
import { createSceneImage, createSyntheticModels, SCALE_POINTS } from './syntheticScene';

const BUFFER_SIZE = { width: 320, height: 240 };
const FRAME_INTERVAL_MS = 33;

/** An empty room, detection, tracking, a jump, loss of tracking and recovery. */
const MARKERS = [
  null,
  { x: 0.5, y: 0.5 },
  { x: 0.53, y: 0.46 },
  { x: 0.25, y: 0.7 },
  null,
  { x: 0.47, y: 0.52 },
];

interface Scenario extends BufferOrientation {
  scalePoint: Point;
}

const SCENARIOS: Scenario[] = [
  { rotationDegrees: 0, isMirrored: false, scalePoint: SCALE_POINTS.tilted },
  { rotationDegrees: 90, isMirrored: true, scalePoint: SCALE_POINTS.upright },
  { rotationDegrees: 180, isMirrored: false, scalePoint: SCALE_POINTS.upright },
  { rotationDegrees: 270, isMirrored: true, scalePoint: SCALE_POINTS.tilted },
];

/** For each frame of each scenario, whether it shows a body. */
export const EXPECTED_BODY_PRESENCE = SCENARIOS.flatMap(() => MARKERS.map(Boolean));

export interface ScenarioOutput {
  frames: PoseFrame[];
  errors: string[];
}

type PoseWorklet = ReturnType<typeof createPoseWorklet>;

function createResources(scalePoint: Point): InferenceResources {
  const models = createSyntheticModels(scalePoint);
  return {
    models: {
      detector: createFakeModel('detector', models),
      landmarks: createFakeModel('landmarks', models),
    },
    resizers: Array.from({ length: RESIZER_COUNT }, createFakeResizer),
  } as unknown as InferenceResources;
}

/** Runs the app's frame processor, as returned by `prepareWorklet`, on every scenario. */
export function runScenarios(
  prepareWorklet: (worklet: PoseWorklet) => PoseWorklet,
): ScenarioOutput {
  const output: ScenarioOutput = { frames: [], errors: [] };
  SCENARIOS.forEach(({ rotationDegrees, isMirrored, scalePoint }, sessionId) => {
    const processFrame = prepareWorklet(
      createPoseWorklet({
        sessionId,
        resources: createResources(scalePoint),
        bufferRotation: markAsHostValue({ value: rotationDegrees }),
        isMirrored,
        timestampUnitsPerMs: 1,
        sendFrame: markAsHostValue(json => output.frames.push(JSON.parse(json))),
        sendError: markAsHostValue(message => output.errors.push(message)),
      }),
    );
    MARKERS.forEach((marker, frameIndex) => {
      const timestamp = frameIndex * FRAME_INTERVAL_MS;
      processFrame({ ...createSceneImage(BUFFER_SIZE, marker), timestamp } as unknown as Frame);
    });
  });
  return output;
}
