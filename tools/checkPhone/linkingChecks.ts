import assert from 'node:assert/strict';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { type Check, type PhonePlatform, PLATFORMS } from './Check';
import {
  assertFileContains,
  listFiles,
  readText,
  runNodeScript,
  runReactNativeCli,
} from './project';

/** Part of the output of `react-native config`. */
interface CliConfig {
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> } | undefined>;
}

interface CodegenLibrary {
  name: string;
  sourceDirectory: string;
}

const NATIVE_PACKAGES = Object.keys(dependencies).filter(packageName =>
  existsSync(`node_modules/${packageName}/android/build.gradle`),
);

function listCodegenLibraries(): CodegenLibrary[] {
  return NATIVE_PACKAGES.flatMap(packageName => {
    const root = `node_modules/${packageName}`;
    const { codegenConfig } = JSON.parse(readText(`${root}/package.json`));
    return codegenConfig === undefined
      ? []
      : { name: codegenConfig.name, sourceDirectory: path.join(root, codegenConfig.jsSrcsDir) };
  });
}

/** Runs the two scripts that React Native's Gradle plugin runs for a library. */
async function generateAndroidSpecs(
  library: CodegenLibrary,
  outputDirectory: string,
): Promise<void> {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  mkdirSync(outputDirectory, { recursive: true });
  await runNodeScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform=android',
    schemaPath,
    library.sourceDirectory,
  ]);
  await runNodeScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${library.name}`,
  ]);
}

function assertPatchApplied(patchPath: string): void {
  for (const fileDiff of readText(patchPath).split('\n+++ b/').slice(1)) {
    const [filePath, ...lines] = fileDiff.split('\n');
    const addedLines = lines.filter(line => line.startsWith('+')).map(line => line.slice(1));
    assertFileContains(filePath, ...addedLines);
  }
}

export function createLinkingChecks(outputDirectory: string): Check[] {
  return [
    {
      description: 'Every patch is applied',
      run: () => listFiles('patches').forEach(assertPatchApplied),
    },
    {
      description: 'Every native package autolinks on both platforms',
      async run() {
        const config: CliConfig = JSON.parse(await runReactNativeCli(['config']));
        for (const name of NATIVE_PACKAGES) {
          for (const platform of PLATFORMS) {
            assert(config.dependencies[name]?.platforms[platform], `${name} lacks ${platform}.`);
          }
        }
        return `${NATIVE_PACKAGES.length} packages`;
      },
    },
    {
      description: 'Android: codegen generates the CMake target of every library',
      async run() {
        for (const library of listCodegenLibraries()) {
          const libraryDirectory = path.join(outputDirectory, library.name);
          await generateAndroidSpecs(library, libraryDirectory);
          const cmakePath = path.join(libraryDirectory, 'jni/CMakeLists.txt');
          assertFileContains(cmakePath, `react_codegen_${library.name}`);
        }
      },
    },
    {
      description: 'iOS: codegen generates the header of every library',
      async run() {
        await runReactNativeCli(['codegen', '--platform=ios', `--outputPath=${outputDirectory}`]);
        const codegenDirectory = path.join(outputDirectory, 'build/generated/ios/ReactCodegen');
        for (const { name } of listCodegenLibraries()) {
          const headerPath = path.join(codegenDirectory, name, `${name}.h`);
          assert(existsSync(headerPath), `${headerPath} was not generated.`);
        }
      },
    },
  ];
}
