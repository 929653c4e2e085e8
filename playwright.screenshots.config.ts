import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './e2e/support/base-config';

export default defineConfig(createBaseConfig('--seed'), {
  testDir: 'e2e/screenshots',
  testMatch: '*.shots.ts',
  // One test captures several screens.
  timeout: 240_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'light', use: { colorScheme: 'light' } },
    {
      name: 'small-es',
      metadata: { fontScale: 1.3 },
      use: {
        colorScheme: 'dark',
        locale: 'es-US',
        viewport: { width: 360, height: 640 },
      },
    },
  ],
});
