import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveHermesBinary } from '../hermes/resolveHermesBinary';
import { validateWorklets } from './bundledWorklets';
import type { Check, PhonePlatform } from './Check';
import { formatTotalSize, listFiles, readText, runExecutable, runReactNativeCli } from './project';

const HERMES_RELEASE_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

/** The first check builds the bundle that the others read. */
export function createBundleChecks(platform: PhonePlatform, outputDirectory: string): Check[] {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const assetDirectory = path.join(outputDirectory, 'assets');

  return [
    {
      description: `${platform} release bundle: builds`,
      async run() {
        mkdirSync(outputDirectory);
        await runReactNativeCli([
          'bundle',
          `--platform=${platform}`,
          '--entry-file=index.js',
          '--dev=false',
          '--max-workers=1',
          // Gradle and Xcode leave minification to the Hermes compiler.
          '--minify=false',
          `--bundle-output=${bundlePath}`,
          `--sourcemap-output=${sourceMapPath}`,
          `--assets-dest=${assetDirectory}`,
        ]);
        return formatTotalSize([bundlePath]);
      },
    },
    {
      description: `${platform} release bundle: compiles to Hermes bytecode`,
      async run() {
        const bytecodePath = `${bundlePath}.hbc`;
        const compilerPath = resolveHermesBinary('hermes-compiler/hermesc', 'hermesc');
        await runExecutable(compilerPath, [
          ...HERMES_RELEASE_FLAGS,
          '-out',
          bytecodePath,
          bundlePath,
        ]);
        return formatTotalSize([bytecodePath]);
      },
    },
    {
      description: `${platform} release bundle: contains nothing from dev/, tools/ or tests`,
      run() {
        const sourceMap: { sources: string[] } = JSON.parse(readText(sourceMapPath));
        const sources = sourceMap.sources.map(source => path.relative('.', source));
        assert(sources.includes('index.js'), 'The source map does not list index.js.');
        for (const source of sources) {
          assert.doesNotMatch(source, /^(dev|tools)\b|__tests__/);
        }
      },
    },
    {
      description: `${platform} release bundle: its assets include every model`,
      run() {
        const assetPaths = listFiles(assetDirectory);
        const assets = assetPaths.map(assetPath => readFileSync(assetPath));
        for (const modelPath of listFiles('assets/models').filter(file =>
          file.endsWith('.tflite'),
        )) {
          const model = readFileSync(modelPath);
          const isBundled = assets.some(asset => asset.equals(model));
          assert(isBundled, `${modelPath} is not among the assets.`);
        }
        return formatTotalSize(assetPaths);
      },
    },
    {
      description: `${platform} release bundle: every worklet is valid for both worklet runtimes`,
      run: () => `${validateWorklets(readText(bundlePath))} worklets`,
    },
  ];
}
