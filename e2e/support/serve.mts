/** Playwright's web server: a new database, the server and a preview build. */
import concurrently from 'concurrently';
import { resolve } from 'node:path';
import { build, preview, type InlineConfig } from 'vite';
import {
  getDataDirectory,
  listServerCommands,
  prepareDatabase,
  VITE_CONFIG_PATH,
  waitUntilApiIsUp,
} from '../../scripts/stack';
import { API_URL, PREVIEW_PORT, TEST_STACK } from './test-stack';

prepareDatabase(TEST_STACK, {
  shouldReset: true,
  shouldSeed: process.argv.includes('--seed'),
});

const { result } = concurrently(
  listServerCommands(TEST_STACK, '--log-level warning'),
  { killOthersOn: ['success', 'failure'], raw: true },
);
result.catch(() => process.exit(1));

process.env.VITE_API_URL = API_URL;
const viteConfig: InlineConfig = {
  configFile: VITE_CONFIG_PATH,
  logLevel: 'error',
  build: { outDir: resolve(getDataDirectory(TEST_STACK), 'preview') },
  preview: { host: '127.0.0.1', port: PREVIEW_PORT },
};
await build(viteConfig);
// Playwright starts the tests as soon as the preview answers.
await waitUntilApiIsUp(TEST_STACK);
await preview(viteConfig);
