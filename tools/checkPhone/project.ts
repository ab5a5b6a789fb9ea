import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { XMLParser } from 'fast-xml-parser';

import { SOUND_NAMES } from '../../src/services/SoundPlayer';
import { fontFamilies } from '../../src/theme/typography';

export const APPLICATION_ID = 'com.fullrep.app';
export const FONT_PATHS = Object.values(fontFamilies).map(name => `assets/fonts/${name}.ttf`);
export const SOUND_PATHS = SOUND_NAMES.map(name => `assets/sounds/${name}.wav`);

type XmlAttributes = Record<string, string>;

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns the paths of all files below `directory`. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export function formatTotalSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

export function assertFileContains(filePath: string, ...expectedTexts: string[]): void {
  const contents = readText(filePath);
  for (const expectedText of expectedTexts) {
    assert(contents.includes(expectedText), `${filePath} does not contain: ${expectedText}`);
  }
}

/** Returns the attributes of each `tagName` element. Throws if the file is not well-formed XML. */
export function findXmlElements(filePath: string, tagName: string): XmlAttributes[] {
  const elements: XmlAttributes[] = [];
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    updateTag(name, _path, attributes) {
      if (name === tagName) {
        elements.push(attributes);
      }
      return name;
    },
  });
  parser.parse(readText(filePath), true);
  return elements;
}

/** Resolves with the standard output of `executablePath`, and rejects on a nonzero exit code. */
export async function runExecutable(executablePath: string, parameters: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(executablePath, parameters);
  return stdout;
}

/** `scriptPath` is relative to node_modules. */
export function runNodeScript(scriptPath: string, parameters: string[]): Promise<string> {
  return runExecutable(process.execPath, [path.join('node_modules', scriptPath), ...parameters]);
}

export function runReactNativeCli(parameters: string[]): Promise<string> {
  return runNodeScript('react-native/cli.js', parameters);
}
