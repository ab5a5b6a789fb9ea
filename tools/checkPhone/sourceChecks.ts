import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { version as displayedVersion } from '../../app.json';
import { version } from '../../package.json';
import type { Check } from './Check';
import { FONT_PATHS, formatTotalSize, listFiles, readText, SOUND_PATHS } from './project';

const NATIVE_SOURCE_DIRECTORIES = ['android/app/src', 'ios/Fullrep', 'ios/Fullrep.xcodeproj'];
const TEMPLATE_TEXT = /hello ?world|hello app|org\.reactjs/i;

const NETWORK_STATEMENTS = [
  "fetch('/');",
  "globalThis.fetch('/');",
  'new XMLHttpRequest().send();',
  "new WebSocket('/').close();",
];

export const SOURCE_CHECKS: Check[] = [
  {
    description: 'The version in app.json matches package.json',
    run: () => assert.equal(displayedVersion, version),
  },
  {
    description: 'Each font contains its file name as a PostScript name',
    run() {
      for (const fontPath of FONT_PATHS) {
        const { name } = path.parse(fontPath);
        // The `name` table stores UTF-16BE strings.
        const encodedName = Buffer.from(name, 'utf16le').swap16();
        assert(readFileSync(fontPath).includes(encodedName), `${fontPath} is not named ${name}.`);
      }
      return formatTotalSize(FONT_PATHS);
    },
  },
  {
    description: 'Each sound exists and has a valid Android resource name',
    run() {
      for (const soundPath of SOUND_PATHS) {
        assert.match(path.parse(soundPath).name, /^[a-z][a-z0-9_]*$/);
      }
      return formatTotalSize(SOUND_PATHS);
    },
  },
  {
    description: 'The native projects contain no template text',
    run() {
      for (const filePath of NATIVE_SOURCE_DIRECTORIES.flatMap(listFiles)) {
        assert(!TEMPLATE_TEXT.test(readText(filePath)), `${filePath} matches ${TEMPLATE_TEXT}.`);
      }
    },
  },
  {
    description: 'ESLint rejects network APIs in src/',
    run() {
      const { stdout } = spawnSync(
        process.execPath,
        ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename=src/example.ts'],
        { input: NETWORK_STATEMENTS.join('\n'), encoding: 'utf8' },
      );
      const violations = stdout.match(/no-restricted-(globals|properties)/g);
      assert.equal(violations?.length, NETWORK_STATEMENTS.length, stdout);
    },
  },
];
