import { ByteBuffer, SIZEOF_INT } from 'flatbuffers';

// Vtable offsets of the fields in the TFLite schema.
const MODEL_SUBGRAPHS = 8;
const SUBGRAPH_TENSORS = 4;
const SUBGRAPH_OUTPUTS = 8;
const SUBGRAPH_OPERATORS = 10;
const TENSOR_NAME = 10;
const OPERATOR_INPUTS = 6;
const OPERATOR_OUTPUTS = 8;

interface Operator {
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

function getFieldPosition(buffer: ByteBuffer, table: number, field: number): number {
  return table + buffer.__offset(table, field);
}

function getElementPositions(buffer: ByteBuffer, table: number, field: number): number[] {
  const fieldPosition = getFieldPosition(buffer, table, field);
  const start = buffer.__vector(fieldPosition);
  const length = buffer.__vector_len(fieldPosition);
  return Array.from({ length }, (_, index) => start + index * SIZEOF_INT);
}

function readIntegers(buffer: ByteBuffer, table: number, field: number): number[] {
  return getElementPositions(buffer, table, field).map(position => buffer.readInt32(position));
}

function readTables(buffer: ByteBuffer, table: number, field: number): number[] {
  return getElementPositions(buffer, table, field).map(position => buffer.__indirect(position));
}

/** Shortens a vector to `length` in place and returns the positions of its elements. */
function truncateVector(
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
  const { tablePosition, outputs, operators } = readSubgraph(model);
  const outputIndices = outputNames.map(name => {
    const output = outputs.find(candidate => candidate.name === name);
    if (output === undefined) {
      throw new Error(`The model has no output named "${name}".`);
    }
    return output.tensorIndex;
  });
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
