import { ByteBuffer, SIZEOF_INT } from 'flatbuffers';

import {
  BUFFER_DATA,
  findOutputIndex,
  getElementPositions,
  getFieldPosition,
  MODEL_BUFFERS,
  readSubgraph,
  readTables,
  SUBGRAPH_TENSORS,
  TENSOR_BUFFER,
  TENSOR_SHAPE,
  type Operator,
} from './tfliteFormat';

function findProducerInputs(operators: Operator[], tensorIndex: number): number[] {
  const producer = operators.find(operator => operator.outputIndices.includes(tensorIndex));
  if (producer === undefined) {
    throw new Error(`No operator produces tensor ${tensorIndex}.`);
  }
  return producer.inputIndices;
}

/** Keeps the slices at `rows` along the first axis of the constant `tensor`. */
function selectRows(buffer: ByteBuffer, tensor: number, rows: readonly number[]): void {
  const [rowCountPosition] = getElementPositions(buffer, tensor, TENSOR_SHAPE);
  const bufferIndex = buffer.readUint32(getFieldPosition(buffer, tensor, TENSOR_BUFFER));
  const bufferTable = readTables(buffer, buffer.__indirect(0), MODEL_BUFFERS)[bufferIndex];
  const dataField = getFieldPosition(buffer, bufferTable, BUFFER_DATA);
  const dataStart = buffer.__vector(dataField);
  const data = buffer.bytes().slice(dataStart, dataStart + buffer.__vector_len(dataField));
  const rowLength = data.length / buffer.readInt32(rowCountPosition);

  rows.forEach((row, index) => {
    buffer
      .bytes()
      .set(data.subarray(row * rowLength, (row + 1) * rowLength), dataStart + index * rowLength);
  });
  buffer.writeInt32(dataStart - SIZEOF_INT, rows.length * rowLength);
  buffer.writeInt32(rowCountPosition, rows.length);
}

/**
 * Returns a copy of `model` that computes only `channels` of the output `outputName`, in that order.
 * The output must be produced by a convolution whose filter and bias are dequantized constants.
 */
export function selectChannels(
  model: Uint8Array,
  outputName: string,
  channels: readonly number[],
): Uint8Array {
  const subgraph = readSubgraph(model);
  const buffer = new ByteBuffer(new Uint8Array(model));
  const tensors = readTables(buffer, subgraph.tablePosition, SUBGRAPH_TENSORS);
  const outputIndex = findOutputIndex(subgraph, outputName);
  const [, filterIndex, biasIndex] = findProducerInputs(subgraph.operators, outputIndex);

  for (const dequantizedIndex of [filterIndex, biasIndex]) {
    const [constantIndex] = findProducerInputs(subgraph.operators, dequantizedIndex);
    selectRows(buffer, tensors[constantIndex], channels);
    const [rowCountPosition] = getElementPositions(buffer, tensors[dequantizedIndex], TENSOR_SHAPE);
    buffer.writeInt32(rowCountPosition, channels.length);
  }
  const outputShapePositions = getElementPositions(buffer, tensors[outputIndex], TENSOR_SHAPE);
  buffer.writeInt32(outputShapePositions[outputShapePositions.length - 1], channels.length);
  return buffer.bytes();
}
