import { ByteBuffer, SIZEOF_INT } from 'flatbuffers';

// Vtable offsets of the fields in the TFLite schema.
const MODEL_SUBGRAPHS = 8;
export const MODEL_BUFFERS = 12;
export const BUFFER_DATA = 4;
export const SUBGRAPH_TENSORS = 4;
export const SUBGRAPH_OUTPUTS = 8;
export const SUBGRAPH_OPERATORS = 10;
export const TENSOR_SHAPE = 4;
export const TENSOR_BUFFER = 8;
const TENSOR_NAME = 10;
const OPERATOR_INPUTS = 6;
const OPERATOR_OUTPUTS = 8;

export interface Operator {
  tablePosition: number;
  inputIndices: number[];
  outputIndices: number[];
}

interface Subgraph {
  tablePosition: number;
  outputs: { name: string; tensorIndex: number }[];
  /** In execution order. */
  operators: Operator[];
}

export function getFieldPosition(buffer: ByteBuffer, table: number, field: number): number {
  return table + buffer.__offset(table, field);
}

export function getElementPositions(buffer: ByteBuffer, table: number, field: number): number[] {
  const fieldPosition = getFieldPosition(buffer, table, field);
  const start = buffer.__vector(fieldPosition);
  const length = buffer.__vector_len(fieldPosition);
  return Array.from({ length }, (_, index) => start + index * SIZEOF_INT);
}

function readIntegers(buffer: ByteBuffer, table: number, field: number): number[] {
  return getElementPositions(buffer, table, field).map(position => buffer.readInt32(position));
}

export function readTables(buffer: ByteBuffer, table: number, field: number): number[] {
  return getElementPositions(buffer, table, field).map(position => buffer.__indirect(position));
}

/** Shortens a vector to `length` in place and returns the positions of its elements. */
export function truncateVector(
  buffer: ByteBuffer,
  table: number,
  field: number,
  length: number,
): number[] {
  const positions = getElementPositions(buffer, table, field);
  buffer.writeInt32(positions[0] - SIZEOF_INT, length);
  return positions.slice(0, length);
}

/** Reads the main subgraph of a TFLite model. */
export function readSubgraph(model: Uint8Array): Subgraph {
  const buffer = new ByteBuffer(model);
  const [subgraph] = readTables(buffer, buffer.__indirect(0), MODEL_SUBGRAPHS);
  const tensors = readTables(buffer, subgraph, SUBGRAPH_TENSORS);
  return {
    tablePosition: subgraph,
    outputs: readIntegers(buffer, subgraph, SUBGRAPH_OUTPUTS).map(tensorIndex => ({
      name: String(buffer.__string(getFieldPosition(buffer, tensors[tensorIndex], TENSOR_NAME))),
      tensorIndex,
    })),
    operators: readTables(buffer, subgraph, SUBGRAPH_OPERATORS).map(operator => ({
      tablePosition: operator,
      inputIndices: readIntegers(buffer, operator, OPERATOR_INPUTS),
      outputIndices: readIntegers(buffer, operator, OPERATOR_OUTPUTS),
    })),
  };
}

export function findOutputIndex({ outputs }: Subgraph, name: string): number {
  const output = outputs.find(candidate => candidate.name === name);
  if (output === undefined) {
    throw new Error(`The model has no output named "${name}".`);
  }
  return output.tensorIndex;
}
