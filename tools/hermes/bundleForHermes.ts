import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

const BABEL_CONFIG_PATH = path.resolve(__dirname, '../../babel.config.js');

type SourceEditor = (source: string, filePath: string) => string;

/** Compiles every module, including those in node_modules, as Metro does. */
function createBabelPlugin(editSource: SourceEditor): Plugin {
  return {
    name: 'babel',
    setup(bundler) {
      bundler.onLoad({ filter: /\.[cm]?[jt]sx?$/ }, async file => {
        const source = editSource(await readFile(file.path, 'utf8'), file.path);
        const result = await transformAsync(source, {
          filename: file.path,
          configFile: BABEL_CONFIG_PATH,
          envName: 'production',
        });
        return { contents: result?.code ?? '' };
      });
    },
  };
}

/** Returns one script that runs `entryPath`, compiled with the app's Babel config. */
export async function bundleForHermes(
  entryPath: string,
  editSource: SourceEditor = source => source,
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    format: 'iife',
    target: 'es2017',
    define: { __DEV__: 'false', global: 'globalThis' },
    plugins: [createBabelPlugin(editSource)],
    logLevel: 'silent',
    write: false,
  });
  return outputFiles[0].text;
}
