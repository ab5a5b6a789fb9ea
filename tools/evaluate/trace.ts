import { z } from 'zod';

import type { Joint, PoseFrame } from '../../src/types';
import { readJsonFile } from './jsonFile';
import { createFrameRateFilter, type PlaybackOptions } from './playback';

const jointSchema = z.object({
  x: z.number(),
  y: z.number(),
  c: z.number(),
  world: z.object({ x: z.number(), y: z.number(), z: z.number() }).optional(),
});

const traceSchema = z.array(
  z.object({
    t: z.number(),
    aspectRatio: z.number().positive().optional(),
    joints: z.record(z.string(), jointSchema),
  }),
);

function swapSide(jointName: string): string {
  return jointName.replace(/^(left|right)/, side => (side === 'left' ? 'right' : 'left'));
}

function mirrorJoint({ x, y, c, world }: Joint): Joint {
  return { x: 1 - x, y, c, world: world && { ...world, x: -world.x } };
}

function mirrorFrame(frame: PoseFrame): PoseFrame {
  const joints = Object.entries(frame.joints).map(([name, joint]) => [
    swapSide(name),
    mirrorJoint(joint),
  ]);
  return { ...frame, joints: Object.fromEntries(joints) };
}

/** A trace is a recorded `PoseFrame` array. */
export function isTraceFile(filePath: string): boolean {
  return /\.json(\.gz)?$/i.test(filePath);
}

export function readTrace(
  filePath: string,
  { fps, isMirrored }: PlaybackOptions = {},
): PoseFrame[] {
  const acceptFrame = createFrameRateFilter(fps);
  const frames = readJsonFile(filePath, traceSchema).filter(frame => acceptFrame(frame.t));
  return isMirrored ? frames.map(mirrorFrame) : frames;
}
