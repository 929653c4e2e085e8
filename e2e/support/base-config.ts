import type { PlaywrightTestConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { PREVIEW_URL } from './test-stack';

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', {
      encoding: 'utf8',
    }).trim()
  );
}

export function createBaseConfig(serveFlags = ''): PlaywrightTestConfig {
  return {
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    workers: 1,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: PREVIEW_URL,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'America/New_York',
      reducedMotion: 'reduce',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: ['--disable-gpu'],
      },
    },
    webServer: {
      command: `node --import tsx e2e/support/serve.mts ${serveFlags}`,
      url: PREVIEW_URL,
      timeout: 300_000,
    },
  };
}
