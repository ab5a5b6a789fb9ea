import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

/** React Native libraries ship their browser implementations as `.web.js` files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Reanimated finds the dependencies of an animated style through its Babel plugin. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.tsx?$|ReanimatedSwipeable\.js$/, code: 'useAnimated' },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('preview', import.meta.url)),
  plugins: [react(), workletsPlugin],
  // The globals that Metro provides.
  define: {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    // The dependency scan does not enter the worker that imports it.
    include: ['@litertjs/core'],
    rolldownOptions: { plugins: [workletsPlugin], resolve: { extensions: EXTENSIONS } },
  },
  server: { host: '127.0.0.1' },
}));
