import type { Point, Rectangle, Size } from '../types';
import { clamp } from '../utils/math';
import { DETECTOR_INPUT_SIZE } from './detection';
import { LANDMARK_INPUT_SIZE } from './landmarks';
import { mapRectangleToBuffer, orientSize } from './orientation';
import type { BodyRegion, CameraImage, Region, ResizeRequest } from './types';

/**
 * A region within this tilt is treated as upright and needs no per-pixel rotation. It is small
 * because the landmark model reports less than half of a tilt that its input leaves uncorrected.
 */
const MAX_UPRIGHT_ANGLE_RADIANS = (5 * Math.PI) / 180;

/** About twice the tensor's resolution, which keeps the error of nearest-neighbor sampling small. */
const ROTATION_SOURCE_SIZE = 500;
/** Android reallocates a buffer for each new crop size, so sizes are multiples of this. */
const CROP_SIZE_STEP = 16;

// An upright region's size is rounded to a level: the image's short side × 2 ^ (level / 8).
// Up to level 0 the crop fills the tensor. Each higher level has its own, smaller output size.
const SIZE_LEVELS_PER_OCTAVE = 8;
const MIN_SIZE_LEVEL = -24;
const MAX_SIZE_LEVEL = 14;

const DETECTOR_RESIZER_INDEX = MAX_SIZE_LEVEL + 1;
const ROTATION_RESIZER_INDEX = MAX_SIZE_LEVEL + 2;

/** The number of resizers needed for none of them to change its output size. */
export const RESIZER_COUNT = ROTATION_RESIZER_INDEX + 1;

/** How to produce a model's input tensor from one resizer call. */
export type InputPlan = {
  /** The area that the tensor shows, after rounding. */
  region: Region;
  resize: ResizeRequest;
} & ({ method: 'copy'; tensorOffset: Point } | { method: 'rotate'; uprightCrop: Rectangle });

interface AxisPlan {
  center: number;
  cropStart: number;
  cropLength: number;
  outputLength: number;
  tensorOffset: number;
}

function createResizeRequest(
  image: CameraImage,
  uprightCrop: Rectangle,
  uprightOutputSize: Size,
  resizerIndex: number,
): ResizeRequest {
  'worklet';
  return {
    resizerIndex,
    crop: mapRectangleToBuffer(uprightCrop, image),
    scale: orientSize(uprightOutputSize, image),
    rotationDegrees: image.rotationDegrees,
    isMirrored: image.isMirrored,
  };
}

/** At an image edge the crop is shifted, not shortened, so its size depends only on `regionSize`. */
function planAxis(
  center: number,
  regionSize: number,
  imageLength: number,
  inputSize: number,
): AxisPlan {
  'worklet';
  const scale = inputSize / regionSize;
  const regionStart = Math.round(center - regionSize / 2);
  const cropLength = Math.min(regionSize, imageLength);
  const cropStart = clamp(regionStart, 0, imageLength - cropLength);
  const tensorOffset = Math.round((cropStart - regionStart) * scale);
  return {
    center: cropStart - tensorOffset / scale + regionSize / 2,
    cropStart,
    cropLength,
    outputLength: Math.round(cropLength * scale),
    tensorOffset,
  };
}

function planUprightInput(
  image: CameraImage,
  center: Point,
  size: number,
  inputSize: number,
  resizerIndex: number,
): InputPlan {
  'worklet';
  const imageSize = orientSize(image, image);
  const x = planAxis(center.x, size, imageSize.width, inputSize);
  const y = planAxis(center.y, size, imageSize.height, inputSize);
  const crop = { x: x.cropStart, y: y.cropStart, width: x.cropLength, height: y.cropLength };
  const outputSize = { width: x.outputLength, height: y.outputLength };
  return {
    region: { center: { x: x.center, y: y.center }, size, angleRadians: 0 },
    resize: createResizeRequest(image, crop, outputSize, resizerIndex),
    method: 'copy',
    tensorOffset: { x: x.tensorOffset, y: y.tensorOffset },
  };
}

/** Returns the start and length of the crop that covers the visible part of a span. */
function planCropSpan(start: number, length: number, imageLength: number): [number, number] {
  'worklet';
  const visibleStart = clamp(start, 0, imageLength);
  const visibleEnd = clamp(start + length, 0, imageLength);
  const stepCount = Math.max(Math.ceil((visibleEnd - visibleStart) / CROP_SIZE_STEP), 1);
  const cropLength = Math.min(stepCount * CROP_SIZE_STEP, imageLength);
  const cropStart = Math.round((visibleStart + visibleEnd - cropLength) / 2);
  return [clamp(cropStart, 0, imageLength - cropLength), cropLength];
}

function planRotatedInput(image: CameraImage, region: BodyRegion): InputPlan {
  'worklet';
  const imageSize = orientSize(image, image);
  const [x, width] = planCropSpan(region.bounds.x, region.bounds.width, imageSize.width);
  const [y, height] = planCropSpan(region.bounds.y, region.bounds.height, imageSize.height);
  const uprightCrop = { x, y, width, height };
  const outputSize = { width: ROTATION_SOURCE_SIZE, height: ROTATION_SOURCE_SIZE };
  return {
    region,
    resize: createResizeRequest(image, uprightCrop, outputSize, ROTATION_RESIZER_INDEX),
    method: 'rotate',
    uprightCrop,
  };
}

/** Letterboxes the whole image. */
export function planDetectorInput(image: CameraImage): InputPlan {
  'worklet';
  const { width, height } = orientSize(image, image);
  const center = { x: width / 2, y: height / 2 };
  const size = Math.max(width, height);
  return planUprightInput(image, center, size, DETECTOR_INPUT_SIZE, DETECTOR_RESIZER_INDEX);
}

export function planLandmarkInput(image: CameraImage, region: BodyRegion): InputPlan {
  'worklet';
  if (Math.abs(region.angleRadians) > MAX_UPRIGHT_ANGLE_RADIANS) {
    return planRotatedInput(image, region);
  }
  const shortSide = Math.min(image.width, image.height);
  const exactLevel = Math.log2(region.size / shortSide) * SIZE_LEVELS_PER_OCTAVE;
  const level = clamp(Math.round(exactLevel), MIN_SIZE_LEVEL, MAX_SIZE_LEVEL);
  const size = Math.round(shortSide * Math.pow(2, level / SIZE_LEVELS_PER_OCTAVE));
  return planUprightInput(image, region.center, size, LANDMARK_INPUT_SIZE, Math.max(level, 0));
}
