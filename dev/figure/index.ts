import { interpolate } from '../../src/counting/geometry';
import type { Exercise, PoseFrame } from '../../src/types';
import { clamp } from '../../src/utils/math';
import type { Posture } from './body';
import { createJackPosture } from './jackPosture';
import { projectPosture, type Viewport } from './projection';
import { createPushupPosture } from './pushupPosture';
import { createSquatPosture } from './squatPosture';

const DEFAULT_FPS = 30;
const DEFAULT_ASPECT_RATIO = 3 / 4;

/** Fractions of a rep's duration: the hold at each end, and each direction of movement. */
const HOLD_FRACTION = 0.1;
const MOVEMENT_FRACTION = 0.35;

interface Scene {
  viewport: Viewport;
  yawDegrees: number;
  repDurationMs: number;
}

const SCENES: Record<Exercise, Scene> = {
  pushup: {
    viewport: { centerX: 0.8, centerY: 0.45, width: 2.05, height: 1.5 },
    yawDegrees: 90,
    repDurationMs: 2000,
  },
  squat: {
    viewport: { centerX: 0.1, centerY: 0.95, width: 1.4, height: 2.3 },
    yawDegrees: 90,
    repDurationMs: 2000,
  },
  jack: {
    viewport: { centerX: 0, centerY: 1.05, width: 1.8, height: 2.5 },
    yawDegrees: 0,
    repDurationMs: 1200,
  },
};

interface CaptureOptions {
  fps?: number;
  aspectRatio?: number;
  hasWorld?: boolean;
  /** 0 faces the camera; 90 is a side view. Defaults to the exercise's recommended view. */
  yawDegrees?: number;
}

interface DurationOptions extends CaptureOptions {
  durationMs: number;
}

interface RepOptions extends CaptureOptions {
  repCount: number;
  repDurationMs?: number;
}

interface PushupOptions extends RepOptions {
  minElbowAngle?: number;
  maxElbowAngle?: number;
  /** Shoulder-hip-ankle angle on the floor side: below 180 is piked, above 180 is sagging. */
  bodyLineAngle?: number;
  isOnKnees?: boolean;
}

interface SquatOptions extends RepOptions {
  minKneeAngle?: number;
  maxKneeAngle?: number;
}

interface JackOptions extends RepOptions {
  /** Ankle spread in shoulder widths. */
  minSpreadRatio?: number;
  maxSpreadRatio?: number;
  /** 0 with the arms hanging, 180 overhead. */
  minArmAngle?: number;
  maxArmAngle?: number;
}

/** Returns the depth, 0 at the top and 1 at the bottom, at `fraction` of a rep's duration. */
function calculateDepth(fraction: number): number {
  const travel = (Math.min(fraction, 1 - fraction) - HOLD_FRACTION) / MOVEMENT_FRACTION;
  return (1 - Math.cos(Math.PI * clamp(travel, 0, 1))) / 2;
}

/** Returns frames in which nobody is detected. */
export function createEmptyFrames(options: DurationOptions): PoseFrame[] {
  const { durationMs, fps = DEFAULT_FPS, aspectRatio = DEFAULT_ASPECT_RATIO } = options;
  return Array.from({ length: Math.round((durationMs * fps) / 1000) }, (_, index) => ({
    t: (index * 1000) / fps,
    aspectRatio,
    joints: {},
  }));
}

function createRepFrames(
  scene: Scene,
  options: RepOptions,
  createPosture: (depth: number) => Posture,
): PoseFrame[] {
  const {
    repCount,
    repDurationMs = scene.repDurationMs,
    yawDegrees = scene.yawDegrees,
    aspectRatio = DEFAULT_ASPECT_RATIO,
    hasWorld = true,
  } = options;
  const camera = { viewport: scene.viewport, aspectRatio, yawDegrees, hasWorld };
  return createEmptyFrames({ ...options, durationMs: repCount * repDurationMs }).map(frame => {
    const posture = createPosture(calculateDepth((frame.t / repDurationMs) % 1));
    return { ...frame, joints: projectPosture(posture, camera) };
  });
}

export function createPushupFrames(options: PushupOptions): PoseFrame[] {
  const {
    minElbowAngle = 72,
    maxElbowAngle = 176,
    bodyLineAngle = 178,
    isOnKnees = false,
  } = options;
  return createRepFrames(SCENES.pushup, options, depth => {
    const elbowAngle = interpolate(maxElbowAngle, minElbowAngle, depth);
    return createPushupPosture({ elbowAngle, bodyLineAngle, isOnKnees });
  });
}

export function createSquatFrames(options: SquatOptions): PoseFrame[] {
  const { minKneeAngle = 72, maxKneeAngle = 177 } = options;
  return createRepFrames(SCENES.squat, options, depth =>
    createSquatPosture(interpolate(maxKneeAngle, minKneeAngle, depth)),
  );
}

export function createJackFrames(options: JackOptions): PoseFrame[] {
  const {
    minSpreadRatio = 0.55,
    maxSpreadRatio = 2.1,
    minArmAngle = 9,
    maxArmAngle = 155,
  } = options;
  return createRepFrames(SCENES.jack, options, depth =>
    createJackPosture(
      interpolate(minArmAngle, maxArmAngle, depth),
      interpolate(minSpreadRatio, maxSpreadRatio, depth),
    ),
  );
}

/** Returns frames of the figure motionless in the start posture of `exercise`. */
export function createHoldFrames(options: DurationOptions & { exercise: Exercise }): PoseFrame[] {
  const createFrames = {
    pushup: createPushupFrames,
    squat: createSquatFrames,
    jack: createJackFrames,
  };
  const [{ joints }] = createFrames[options.exercise]({ ...options, repCount: 1 });
  return createEmptyFrames(options).map(frame => ({ ...frame, joints }));
}

/** Joins `sequences` from `t` = 0. Each keeps its frame rate and follows the previous one. */
export function concatenateFrames(...sequences: readonly (readonly PoseFrame[])[]): PoseFrame[] {
  let startMs = 0;
  return sequences.flatMap(frames => {
    const shifted = frames.map(frame => ({ ...frame, t: startMs + frame.t - frames[0].t }));
    if (shifted.length > 0) {
      const intervalMs = frames.length > 1 ? frames[1].t - frames[0].t : 1000 / DEFAULT_FPS;
      startMs = shifted[shifted.length - 1].t + intervalMs;
    }
    return shifted;
  });
}
