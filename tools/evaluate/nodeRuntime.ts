import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { compileModel } from '../../dev/pose/liteRtModel';
import type { RunModel } from '../../dev/pose/poseEstimator';

const RUNTIME_SCRIPT_PATH = require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js');

/** Evaluates an Emscripten script, which `require` refuses because its package is ESM. */
function evaluateRuntimeScript(scriptPath: string): unknown {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  return compileFunction(source, ['require', '__dirname'])(require, path.dirname(scriptPath));
}

function printRuntimeError(message: string): void {
  if (!/^(INFO|WARNING):/.test(message)) {
    console.error(message);
  }
}

/** LiteRT.js targets browsers, so this defines the Web Worker globals that its loader uses. */
function defineWorkerGlobals(): void {
  Object.assign(globalThis, {
    self: globalThis,
    Module: { printErr: printRuntimeError },
    importScripts: (scriptPath: string) =>
      Object.assign(globalThis, { ModuleFactory: evaluateRuntimeScript(scriptPath) }),
  });
}

async function loadRuntime(): Promise<void> {
  const { loadLiteRt } = await import('@litertjs/core');
  defineWorkerGlobals();
  // The loader always warns that WebGPU is unavailable, and has no option to skip it.
  const { warn } = console;
  console.warn = () => {};
  await loadLiteRt(RUNTIME_SCRIPT_PATH);
  console.warn = warn;
}

let runtime: Promise<void> | undefined;

/** Compiles the model at `modelPath` with LiteRT.js in Node. */
export async function loadModel(modelPath: string): Promise<RunModel> {
  runtime ??= loadRuntime();
  await runtime;
  return compileModel(readFileSync(modelPath));
}
