import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');

// The `.web` files belong to libraries; the app has none.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** Does for Vite what the last plugin in babel.config.js does for Metro. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [/\/src\/.*\.tsx?$/, /ReanimatedSwipeable\.js$/],
      code: /worklet|reanimated|gesture-handler/,
    },
    handler: async (code, filename) => {
      const output = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return output?.code;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: '@', replacement: path.join(PROJECT_DIRECTORY, 'src') },
    ],
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: { host: '127.0.0.1' },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
  },
}));
