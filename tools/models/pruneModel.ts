import { ByteBuffer } from 'flatbuffers';

import {
  findOutputIndex,
  readSubgraph,
  SUBGRAPH_OPERATORS,
  SUBGRAPH_OUTPUTS,
  truncateVector,
  type Operator,
} from './tfliteFormat';

function findRequiredOperators(operators: Operator[], outputIndices: number[]): Operator[] {
  const requiredTensors = new Set(outputIndices);
  const requiredOperators: Operator[] = [];
  for (const operator of operators.toReversed()) {
    if (operator.outputIndices.some(index => requiredTensors.has(index))) {
      requiredOperators.unshift(operator);
      operator.inputIndices.forEach(index => requiredTensors.add(index));
    }
  }
  return requiredOperators;
}

/** Returns a copy of `model` with only the outputs in `outputNames` and the operators they need. */
export function pruneModel(model: Uint8Array, outputNames: readonly string[]): Uint8Array {
  const subgraph = readSubgraph(model);
  const { tablePosition, operators } = subgraph;
  const outputIndices = outputNames.map(name => findOutputIndex(subgraph, name));
  const required = findRequiredOperators(operators, outputIndices);

  const buffer = new ByteBuffer(new Uint8Array(model));
  truncateVector(buffer, tablePosition, SUBGRAPH_OUTPUTS, outputIndices.length).forEach(
    (position, index) => buffer.writeInt32(position, outputIndices[index]),
  );
  // A table reference is an offset from the position of the reference.
  truncateVector(buffer, tablePosition, SUBGRAPH_OPERATORS, required.length).forEach(
    (position, index) => buffer.writeInt32(position, required[index].tablePosition - position),
  );
  return buffer.bytes();
}
