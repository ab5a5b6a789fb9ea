import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

function parseFile(filePath: string): unknown {
  try {
    const bytes = readFileSync(filePath);
    // TextDecoder removes a byte order mark, which JSON.parse rejects.
    return JSON.parse(
      new TextDecoder().decode(/\.gz$/i.test(filePath) ? gunzipSync(bytes) : bytes),
    );
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as JSON: ${(error as Error).message}`);
  }
}

/** Reads a `.json` or `.json.gz` file. An error names the first value that violates `schema`. */
export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(parseFile(filePath));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(`Malformed ${filePath} at ${z.core.toDotPath(path) || 'the root'}: ${message}`);
  }
  return result.data;
}
