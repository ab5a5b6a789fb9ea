/** Selects an output by its length, because the order of outputs depends on the runtime. */
export function selectOutput(outputs: readonly Float32Array[], length: number): Float32Array {
  'worklet';
  const output = outputs.find(candidate => candidate.length === length);
  if (output === undefined) {
    throw new Error(`The model has no output of length ${length}.`);
  }
  return output;
}

export function calculateSigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}
