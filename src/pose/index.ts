export { RESIZER_COUNT } from './inputPlan';
export { completeStep, createPoseTracker, prepareInput, startFrame } from './tracker';
export type { PoseTracker } from './tracker';
export type { BufferOrientation, CameraImage, PoseModelName, ResizeRequest } from './types';
