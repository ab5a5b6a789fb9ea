import path from 'node:path';
import { build, createServer, preview, type InlineConfig, type ViteDevServer } from 'vite';

const PROJECT_ROOT = path.join(__dirname, '../..');
const BASE_CONFIG: InlineConfig = {
  configFile: path.join(PROJECT_ROOT, 'dev/vite.config.mts'),
  logLevel: 'error',
};

export type PreviewServer = Pick<ViteDevServer, 'resolvedUrls' | 'close'>;

/** Starts the server of `npm run dev` on a free loopback port. */
export async function startDevelopmentServer(): Promise<PreviewServer> {
  const server = await createServer({ ...BASE_CONFIG, server: { port: 0, hmr: false } });
  return server.listen();
}

/** Builds the preview without development checks and serves it on a free loopback port. */
export async function startProductionServer(): Promise<PreviewServer> {
  const config: InlineConfig = {
    ...BASE_CONFIG,
    build: {
      emptyOutDir: true,
      outDir: path.join(PROJECT_ROOT, '.cache/preview'),
      rolldownOptions: { input: path.join(PROJECT_ROOT, 'dev/preview/app.html') },
    },
    preview: { port: 0 },
  };
  await build(config);
  return preview(config);
}
