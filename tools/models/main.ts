import { writeFileSync } from 'node:fs';

import { buildModel } from './buildModel';
import { MODEL_FILES } from './modelFiles';
import { readSubgraph } from './tfliteFormat';

for (const modelFile of Object.values(MODEL_FILES)) {
  const model = buildModel(modelFile);
  writeFileSync(modelFile.outputPath, model);
  console.log(`${modelFile.outputPath}: ${readSubgraph(model).operators.length} operators`);
}
