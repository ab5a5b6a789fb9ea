import type { ResizeRequest } from '../../src/pose';
import { orientSize } from '../../src/pose/orientation';
import type { Rectangle, Size } from '../../src/types';

/** Row-major RGBA bytes, as in a canvas's `ImageData`. */
export interface RgbaImage extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

type ResizeOptions = Omit<ResizeRequest, 'resizerIndex'>;

/** The two source pixels between which an output pixel lies, on one axis. */
interface Sample {
  lowerIndex: number;
  upperIndex: number;
  upperWeight: number;
}

function validateCrop(crop: Rectangle, image: Size): void {
  const { x, y, width, height } = crop;
  const isInside = x >= 0 && y >= 0 && x + width <= image.width && y + height <= image.height;
  if (!isInside || width < 1 || height < 1 || ![x, y, width, height].every(Number.isInteger)) {
    throw new RangeError(
      `crop ${JSON.stringify(crop)} must be an integer rectangle inside ${image.width} × ${
        image.height
      }.`,
    );
  }
}

function createSamples(cropStart: number, cropLength: number, outputLength: number): Sample[] {
  return Array.from({ length: outputLength }, (_, outputIndex) => {
    const position = Math.max(((outputIndex + 0.5) * cropLength) / outputLength - 0.5, 0);
    const index = Math.floor(position);
    return {
      lowerIndex: cropStart + index,
      upperIndex: cropStart + Math.min(index + 1, cropLength - 1),
      upperWeight: position - index,
    };
  });
}

function interpolateValue(lower: number, upper: number, { upperWeight }: Sample): number {
  return lower + (upper - lower) * upperWeight;
}

function scaleCrop({ data, width }: RgbaImage, crop: Rectangle, scale: Size): Float32Array {
  // In a Jest sandbox, each read of a global costs more than the interpolation.
  const { round } = Math;
  const columns = createSamples(crop.x, crop.width, scale.width);
  const output = new Float32Array(scale.width * scale.height * 3);
  let outputIndex = 0;
  for (const row of createSamples(crop.y, crop.height, scale.height)) {
    const top = row.lowerIndex * width * 4;
    const bottom = row.upperIndex * width * 4;
    for (const column of columns) {
      for (let channel = 0; channel < 3; channel++) {
        const left = column.lowerIndex * 4 + channel;
        const right = column.upperIndex * 4 + channel;
        const topValue = interpolateValue(data[top + left], data[top + right], column);
        const bottomValue = interpolateValue(data[bottom + left], data[bottom + right], column);
        output[outputIndex++] = round(interpolateValue(topValue, bottomValue, row)) / 255;
      }
    }
  }
  return output;
}

function orientPixels(pixels: Float32Array, options: ResizeOptions): Float32Array {
  const { scale, rotationDegrees, isMirrored } = options;
  if (rotationDegrees === 0 && !isMirrored) {
    return pixels;
  }
  const { width, height } = orientSize(scale, options);
  const getSourceIndex = {
    0: (x: number, y: number) => y * width + x,
    90: (x: number, y: number) => (width - 1 - x) * height + y,
    180: (x: number, y: number) => (height - 1 - y) * width + (width - 1 - x),
    270: (x: number, y: number) => x * height + (height - 1 - y),
  }[rotationDegrees];

  const output = new Float32Array(pixels.length);
  let outputIndex = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceIndex = getSourceIndex(isMirrored ? width - 1 - x : x, y) * 3;
      for (let channel = 0; channel < 3; channel++) {
        output[outputIndex++] = pixels[sourceIndex + channel];
      }
    }
  }
  return output;
}

/**
 * The software equivalent of vision-camera-resize-plugin: crops, scales bilinearly, rotates and
 * mirrors. Returns RGB values of 0–1. Throws for a crop that the plugin would read out of bounds.
 */
export function resizePixels(image: RgbaImage, options: ResizeOptions): Float32Array {
  validateCrop(options.crop, image);
  return orientPixels(scaleCrop(image, options.crop, options.scale), options);
}
