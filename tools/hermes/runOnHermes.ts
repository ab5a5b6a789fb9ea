import { execFileSync } from 'node:child_process';

import { bundleForHermes } from './bundleForHermes';
import { resolveHermesBinary } from './resolveHermesBinary';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Runs `script` on the Hermes VM, optimized as in a release build. Returns what it `print`s. */
export function runScriptOnHermes(script: string): string {
  return execFileSync(resolveHermesBinary('hermes-engine-cli', 'hermes'), ['-O', '-w', '-'], {
    input: script,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

/** Bundles `entryPath` and runs it on the Hermes VM. Resolves with what it `print`s. */
export async function runOnHermes(entryPath: string): Promise<string> {
  return runScriptOnHermes(await bundleForHermes(entryPath));
}
