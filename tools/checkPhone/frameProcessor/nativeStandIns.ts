import type { Options } from 'vision-camera-resize-plugin';

import { resizePixels, type RgbaImage } from '../../../dev/pose/resizePixels';
import type { PoseModelName } from '../../../src/pose';
import type { QuarterTurnDegrees } from '../../../src/types';
import { markAsHostValue } from '../../hermes/isolateWorklet';
import type { SyntheticModels } from './syntheticScene';

const INPUT_LENGTHS: Record<PoseModelName, number> = {
  detector: 224 * 224 * 3,
  landmarks: 256 * 256 * 3,
};

interface FakeModel {
  runSync(inputs: Float32Array[]): Float32Array[];
}

interface FakeResizer {
  resize(frame: RgbaImage, options: Required<Options<'float32'>>): Float32Array;
}

/** Reuses its output arrays like fast-tflite, and throws on an input that the library ignores. */
export function createFakeModel(name: PoseModelName, models: SyntheticModels): FakeModel {
  let reusedOutputs: Float32Array[] | undefined;
  return markAsHostValue({
    runSync([input]: Float32Array[]) {
      const expectedByteLength = INPUT_LENGTHS[name] * Float32Array.BYTES_PER_ELEMENT;
      if (input.length !== INPUT_LENGTHS[name] || input.buffer.byteLength !== expectedByteLength) {
        throw new Error(
          `The ${name} input must span an ArrayBuffer of ${expectedByteLength} bytes.`,
        );
      }
      const outputs = models[name](input);
      reusedOutputs ??= outputs;
      reusedOutputs.forEach((reusedOutput, index) => reusedOutput.set(outputs[index]));
      return reusedOutputs;
    },
  });
}

/** Overwrites one buffer like the resize plugin, and throws where the plugin would leak memory. */
export function createFakeResizer(): FakeResizer {
  let reusedPixels: Float32Array | undefined;
  return markAsHostValue<FakeResizer>({
    resize(frame, { crop, scale, rotation, mirror, pixelFormat, dataType }) {
      if (pixelFormat !== 'rgb' || dataType !== 'float32') {
        throw new Error(`Expected rgb float32 output, received ${pixelFormat} ${dataType}.`);
      }
      const rotationDegrees = parseInt(rotation, 10) as QuarterTurnDegrees;
      const pixels = resizePixels(frame, { crop, scale, rotationDegrees, isMirrored: mirror });
      reusedPixels ??= pixels;
      if (reusedPixels.length !== pixels.length) {
        throw new Error(`Output length changed from ${reusedPixels.length} to ${pixels.length}.`);
      }
      reusedPixels.set(pixels);
      return reusedPixels;
    },
  });
}
