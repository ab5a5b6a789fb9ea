import type { RunModel } from './poseEstimator';

/** Compiles the model at the URL or in the bytes of `source`. LiteRT.js must be loaded first. */
export async function compileModel(source: string | Uint8Array): Promise<RunModel> {
  // The package is ESM-only, and the Node tools run as CommonJS.
  const { loadAndCompile, Tensor } = await import('@litertjs/core');
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();

  return async input => {
    const inputTensor = new Tensor(input, shape);
    const outputTensors = await model.run([inputTensor]);
    const outputs = outputTensors.map(tensor => new Float32Array(tensor.toTypedArray()));
    [inputTensor, ...outputTensors].forEach(tensor => tensor.delete());
    return outputs;
  };
}
