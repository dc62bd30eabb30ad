import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = import.meta.dirname;

// Libraries ship their browser implementations under these extensions.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs the worklets Babel plugin over the app's sources, as Metro does for the phone. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const isAppSource = /\.tsx?$/.test(id) && !id.includes('node_modules');
      if (!isAppSource || !/react-native-(reanimated|gesture-handler)|'worklet'/.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: path.join(PROJECT_DIRECTORY, 'dev'),
  // Holds the generated sample bank and WebAssembly engine.
  publicDir: path.join(PROJECT_DIRECTORY, 'build/assets'),
  cacheDir: path.join(PROJECT_DIRECTORY, 'build/vite'),
  plugins: [createWorkletsPlugin(), react()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: {
    rolldownOptions: {
      input: ['index.html', 'plugin.html'].map(page => path.join(PROJECT_DIRECTORY, 'dev', page)),
    },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
}));
