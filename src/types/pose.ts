import type { Point3D } from './geometry';

export const JOINT_NAMES = [
  'nose',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const;
export type JointName = (typeof JOINT_NAMES)[number];

/** A joint with a lower confidence is treated as not visible. */
export const MIN_JOINT_CONFIDENCE = 0.5;

export interface Joint {
  /** Fraction of the image width, from the left. */
  x: number;
  /** Fraction of the image height, from the top. */
  y: number;
  /** Confidence, 0–1. */
  c: number;
  /** Position in meters from the hip center; `z` increases away from the camera. */
  world?: Point3D;
}

/** The pose in one upright, unmirrored camera image. `joints` is empty when nobody is detected. */
export interface PoseFrame {
  /** Capture time in milliseconds, on a clock with an arbitrary origin. */
  t: number;
  /** Image width divided by height. Defaults to 1. */
  aspectRatio?: number;
  joints: Partial<Record<JointName, Joint>>;
}
