import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

// The libraries ship their own browser builds as `.web.*` files.
const extensions = ['.mjs', '.js', '.ts', '.tsx'].flatMap(extension => [
  `.web${extension}`,
  extension,
]);
// Without Vite's default `jsnext:main`, which gives moment and its locales separate instances.
const mainFields = ['browser', 'module'];
const getPath = (name: string): string =>
  fileURLToPath(new URL(name, import.meta.url));

export default defineConfig(({ command }) => ({
  root: getPath('.'),
  plugins: [react()],
  clearScreen: false,
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    mainFields,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { strictPort: true },
  preview: { strictPort: true },
  build: {
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: [getPath('index.html'), getPath('phone.html')] },
  },
}));
