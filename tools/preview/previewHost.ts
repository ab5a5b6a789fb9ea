import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { PreviewServer } from './previewServer';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export interface PreviewHost {
  browser: Browser;
  /** The URL of the page with the options panel. */
  panelUrl: string;
  getAppUrl: (options?: Partial<PreviewOptions>) => string;
  close: () => Promise<void>;
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** Starts `startServer` and headless Chromium. */
export async function startPreviewHost(
  startServer: () => Promise<PreviewServer>,
  chromiumArguments: string[] = [],
): Promise<PreviewHost> {
  const executablePath = findChromium();
  const server = await startServer();
  const browser = await chromium.launch({ executablePath, args: chromiumArguments });
  const [panelUrl] = server.resolvedUrls?.local ?? [];
  return {
    browser,
    panelUrl,
    getAppUrl: (options = {}) => `${panelUrl}app.html?${new URLSearchParams(options)}`,
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
