import type { RgbaImage } from '../../../dev/pose/resizePixels';
import { createDetectorOutputs, createLandmarkOutputs } from '../../../dev/pose/syntheticOutputs';
import type { PoseModelName } from '../../../src/pose';
import type { Point, Size } from '../../../src/types';

const MARKER_RADIUS_PX = 3;

export type SyntheticModels = Record<PoseModelName, (tensor: Float32Array) => Float32Array[]>;

/** Returns a green and blue gradient with a red dot at `marker` (fractions of `size`), if any. */
export function createSceneImage({ width, height }: Size, marker: Point | null): RgbaImage {
  const data = new Uint8ClampedArray(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const isMarked =
        marker !== null &&
        (x + 0.5 - marker.x * width) ** 2 + (y + 0.5 - marker.y * height) ** 2 <
          MARKER_RADIUS_PX ** 2;
      const index = (y * width + x) * 4;
      data[index] = isMarked ? 255 : 0;
      data[index + 1] = (255 * x) / width;
      data[index + 2] = (255 * y) / height;
    }
  }
  return { width, height, data };
}

/** Returns the centroid of the red pixels in a square RGB `tensor`, in fractions of its side. */
function findMarker(tensor: Float32Array): Point | null {
  const side = Math.sqrt(tensor.length / 3);
  const sum = { x: 0, y: 0 };
  let pixelCount = 0;
  for (let index = 0; index < side * side; index++) {
    if (tensor[index * 3] > 0.5) {
      sum.x += (index % side) + 0.5;
      sum.y += Math.floor(index / side) + 0.5;
      pixelCount += 1;
    }
  }
  return pixelCount === 0 ? null : { x: sum.x / pixelCount / side, y: sum.y / pixelCount / side };
}

/**
 * Returns models that see a body in the center of any input that contains the marker, with every
 * joint on the marker. `scalePoint` sets the body's size and angle in the detector's input.
 */
export function createSyntheticModels(scalePoint: Point): SyntheticModels {
  const hipCenter = { x: 0.5, y: 0.5 };
  return {
    detector: tensor => createDetectorOutputs(findMarker(tensor) && { hipCenter, scalePoint }),
    landmarks: tensor => {
      const marker = findMarker(tensor);
      return createLandmarkOutputs({
        hipCenter,
        // Keeps the tracked region unchanged.
        scalePoint: { x: 0.5, y: 0.1 },
        joint: marker ?? hipCenter,
        presence: marker === null ? 0 : 1,
      });
    },
  };
}

export const SCALE_POINTS = {
  upright: { x: 0.5, y: 0.15 },
  tilted: { x: 0.82, y: 0.37 },
};
