export const CAMERA_POSITIONS = ['front', 'rear'] as const;
export type CameraPosition = (typeof CAMERA_POSITIONS)[number];

export type QuarterTurnDegrees = 0 | 90 | 180 | 270;

/** Maps the upright, unmirrored image of a `PoseFrame` to the image that the preview displays. */
export interface PreviewTransform {
  /** Horizontal flip, applied first. */
  isMirrored: boolean;
  /** Clockwise rotation, applied second. Nonzero when the screen does not follow the device. */
  rotationDegrees: QuarterTurnDegrees;
}
