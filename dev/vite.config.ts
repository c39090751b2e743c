import path from 'node:path';

import {defineConfig} from 'vite';

import {PROJECT_DIRECTORY, readStackConfig} from './stack/config';

const {urls} = readStackConfig(process.env);
const address = {
  host: urls.preview.hostname,
  port: Number(urls.preview.port),
  strictPort: true,
};

// React Native libraries publish `.web.js` variants, and JSX in `.js` files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx'];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({command}) => ({
  root: path.join(PROJECT_DIRECTORY, 'dev/preview'),
  // Vite allows one instance per cache directory, and stacks differ by port.
  cacheDir: path.join(
    PROJECT_DIRECTORY,
    'node_modules/.vite',
    urls.preview.port,
  ),
  logLevel: 'warn',
  clearScreen: false,
  define: {
    global: 'globalThis',
    __DEV__: String(command === 'serve'),
    'import.meta.env.API_URL': JSON.stringify(urls.api.origin),
    'import.meta.env.STUB_URL': JSON.stringify(urls.stub.origin),
  },
  resolve: {
    alias: {
      'react-native': 'react-native-web',
      '@': path.join(PROJECT_DIRECTORY, 'src'),
    },
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
  server: address,
  preview: address,
}));
