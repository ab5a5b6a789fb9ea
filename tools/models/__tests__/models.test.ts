import { readFileSync } from 'node:fs';

import { buildModel } from '../buildModel';
import { MODEL_FILES } from '../modelFiles';
import { pruneModel } from '../pruneModel';
import { selectChannels } from '../selectChannels';
import { readSubgraph } from '../tfliteFormat';

const { sourcePath, outputNames } = MODEL_FILES.landmarks;
const STOCK_MODEL = readFileSync(sourcePath);

describe('pruneModel', () => {
  it('keeps only the requested outputs', () => {
    const { outputs } = readSubgraph(pruneModel(STOCK_MODEL, outputNames));

    expect(outputs.map(output => output.name)).toEqual(outputNames);
  });

  it('removes the 46 operators of the segmentation mask', () => {
    const { operators } = readSubgraph(pruneModel(STOCK_MODEL, outputNames));

    expect(readSubgraph(STOCK_MODEL).operators.length - operators.length).toBe(46);
  });

  it('keeps the producer of every tensor that is still read, in execution order', () => {
    const { operators, outputs } = readSubgraph(pruneModel(STOCK_MODEL, outputNames));
    const readIndices = new Set([
      ...outputs.map(output => output.tensorIndex),
      ...operators.flatMap(operator => operator.inputIndices),
    ]);

    const producers = readSubgraph(STOCK_MODEL).operators.filter(operator =>
      operator.outputIndices.some(index => readIndices.has(index)),
    );

    expect(operators).toEqual(producers);
  });

  it('rejects an unknown output name', () => {
    expect(() => pruneModel(STOCK_MODEL, ['mask'])).toThrow('no output named "mask"');
  });
});

describe('selectChannels', () => {
  const { name } = MODEL_FILES.landmarks.partialOutput;
  const reversedChannels = Array.from({ length: 39 }, (_, index) => 38 - index);

  it('restores the model when the channels are reversed twice', () => {
    const reversedModel = selectChannels(STOCK_MODEL, name, reversedChannels);

    expect(STOCK_MODEL.equals(reversedModel)).toBe(false);
    expect(STOCK_MODEL.equals(selectChannels(reversedModel, name, reversedChannels))).toBe(true);
  });
});

describe('buildModel', () => {
  it.each(Object.entries(MODEL_FILES))('reproduces the committed %s model', (_, modelFile) => {
    expect(readFileSync(modelFile.outputPath).equals(buildModel(modelFile))).toBe(true);
  });

  it('rejects a source with another checksum', () => {
    expect(() => buildModel({ ...MODEL_FILES.detector, sourcePath })).toThrow('has SHA-256');
  });
});
