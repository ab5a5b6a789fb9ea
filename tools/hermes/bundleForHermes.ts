import path from 'node:path';

import { transformFileAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

const BABEL_CONFIG_PATH = path.resolve(__dirname, '../../babel.config.js');

/** Compiles every module, including those in node_modules, as Metro does. */
const babelPlugin: Plugin = {
  name: 'babel',
  setup(bundler) {
    bundler.onLoad({ filter: /\.[cm]?[jt]sx?$/ }, async file => {
      const result = await transformFileAsync(file.path, {
        configFile: BABEL_CONFIG_PATH,
        envName: 'production',
      });
      return { contents: result?.code ?? '' };
    });
  },
};

/** Returns one script that runs `entryPath`, compiled with the app's Babel config. */
export async function bundleForHermes(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    format: 'iife',
    target: 'es2017',
    define: { __DEV__: 'false', global: 'globalThis' },
    plugins: [babelPlugin],
    logLevel: 'silent',
    write: false,
  });
  return outputFiles[0].text;
}
