import type { Point, QuarterTurnDegrees, Rectangle, Size } from '../types';

export type PoseModelName = 'detector' | 'landmarks';

/** Converts a camera buffer to the upright, unmirrored image. */
export interface BufferOrientation {
  /** Clockwise rotation, applied first. */
  rotationDegrees: QuarterTurnDegrees;
  /** Horizontal flip, applied second. */
  isMirrored: boolean;
}

/** The metadata of one camera buffer. `width` and `height` are in the buffer's own axes. */
export interface CameraImage extends Size, BufferOrientation {
  timestampMs: number;
}

/** One call of a resizer: crop, scale, rotate, mirror. The result is RGB with values of 0–1. */
export interface ResizeRequest extends BufferOrientation {
  /** For a given buffer size, requests with the same index have the same `scale`. */
  resizerIndex: number;
  /** Integer coordinates inside the buffer, in the buffer's axes. */
  crop: Rectangle;
  /** The output size before rotation. */
  scale: Size;
}

/** A square in the upright image, in pixels. It may extend beyond the image. */
export interface Region {
  center: Point;
  size: number;
  /** Clockwise angle from the image's up direction to the region's. */
  angleRadians: number;
}

export interface BodyRegion extends Region {
  /** The body with a margin for its movement. A rotated input is black outside it. */
  bounds: Rectangle;
}
