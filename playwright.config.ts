import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './e2e/support/base-config';

export default defineConfig(createBaseConfig(), {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
});
