import type { Point, Rectangle, Size } from '../types';
import type { InputPlan } from './inputPlan';
import { orientSize } from './orientation';
import { mapPointToImage, rotatePoint } from './region';
import type { Region } from './types';

/** Row-major pixels with three values each. */
export interface RgbImage extends Size {
  values: Float32Array;
}

export function createTensor(size: number): RgbImage {
  'worklet';
  return { width: size, height: size, values: new Float32Array(size * size * 3) };
}

/** Copies `source` to `offset` in `target`, clipped to the bounds of `target`. */
function copyRows(source: RgbImage, target: RgbImage, offset: Point): void {
  'worklet';
  const startColumn = Math.max(offset.x, 0);
  const columnCount = Math.min(offset.x + source.width, target.width) - startColumn;
  if (columnCount <= 0) {
    return;
  }
  const endRow = Math.min(offset.y + source.height, target.height);
  for (let row = Math.max(offset.y, 0); row < endRow; row++) {
    const sourceIndex = ((row - offset.y) * source.width + startColumn - offset.x) * 3;
    const rowValues = source.values.subarray(sourceIndex, sourceIndex + columnCount * 3);
    target.values.set(rowValues, (row * target.width + startColumn) * 3);
  }
}

/**
 * Samples `region` into `target` by nearest neighbor. `source` is `crop` of the image, stretched.
 * It fills one column at a time, so that for a plank it reads the larger `source` sequentially.
 */
function sampleRegion(source: RgbImage, crop: Rectangle, target: RgbImage, region: Region): void {
  'worklet';
  const { width, height, values: sourceValues } = source;
  const { width: size, values: targetValues } = target;
  const rowStride = size * 3;
  const scaleX = width / crop.width;
  const scaleY = height / crop.height;
  const origin = mapPointToImage(0.5 / size, 0.5 / size, region);
  const rowStep = rotatePoint(0, region.size / size, region.angleRadians);
  const stepX = rowStep.x * scaleX;
  const stepY = rowStep.y * scaleY;

  for (let column = 0; column < size; column++) {
    const startX = (origin.x + column * rowStep.y - crop.x) * scaleX;
    const startY = (origin.y - column * rowStep.x - crop.y) * scaleY;
    // The rows at which the column crosses the outermost pixel centers of `source`.
    const left = (0.5 - startX) / stepX;
    const right = (width - 0.5 - startX) / stepX;
    const top = (0.5 - startY) / stepY;
    const bottom = (height - 0.5 - startY) / stepY;
    const firstRow = Math.ceil(Math.max(0, Math.min(left, right), Math.min(top, bottom)));
    const lastRow = Math.floor(Math.min(size - 1, Math.max(left, right), Math.max(top, bottom)));

    let x = startX + firstRow * stepX;
    let y = startY + firstRow * stepY;
    const lastIndex = lastRow * rowStride + column * 3;
    for (let index = firstRow * rowStride + column * 3; index <= lastIndex; index += rowStride) {
      // eslint-disable-next-line no-bitwise -- Hermes does not inline Math.floor.
      const sourceIndex = ((y | 0) * width + (x | 0)) * 3;
      targetValues[index] = sourceValues[sourceIndex];
      targetValues[index + 1] = sourceValues[sourceIndex + 1];
      targetValues[index + 2] = sourceValues[sourceIndex + 2];
      x += stepX;
      y += stepY;
    }
  }
}

/** Writes `pixels`, the result of `plan.resize`, to `tensor` and pads it with black. */
export function writeTensor(tensor: RgbImage, plan: InputPlan, pixels: Float32Array): void {
  'worklet';
  const { width, height } = orientSize(plan.resize.scale, plan.resize);
  const source = { width, height, values: pixels };
  tensor.values.fill(0);
  if (plan.method === 'rotate') {
    sampleRegion(source, plan.uprightCrop, tensor, plan.region);
  } else {
    copyRows(source, tensor, plan.tensorOffset);
  }
}

/** Maps `values` from 0–1 to −1–1 in place. */
export function convertToSignedRange(values: Float32Array): void {
  'worklet';
  const { length } = values;
  for (let index = 0; index < length; index++) {
    values[index] = values[index] * 2 - 1;
  }
}
