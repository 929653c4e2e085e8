/** The processes that `npm run dev` and the Playwright runs have in common. */
import type { ConcurrentlyCommandInput } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';

const HEALTH_POLL_INTERVAL_MS = 200;

export const PYTHON = 'poetry -C server run python -m';
export const VITE_CONFIG_PATH = 'dev/preview/vite.config.mts';
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/siteattest';

export interface Stack {
  databaseUrl: string;
  apiHost: string;
  apiPort: number;
  smtpPort: number;
}

function getDatabaseName(stack: Stack): string {
  return new URL(stack.databaseUrl).pathname.slice(1);
}

/** Files and Redis keys are named after the database, so stacks share none. */
export function getDataDirectory(stack: Stack): string {
  return resolve('server/var', `stack-${getDatabaseName(stack)}`);
}

export function getApiUrl(stack: Stack): string {
  return `http://127.0.0.1:${stack.apiPort}`;
}

export function getEnvironment(stack: Stack): Record<string, string> {
  return {
    ENVIRONMENT: 'development',
    DATABASE_URL: stack.databaseUrl,
    REDIS_PREFIX: getDatabaseName(stack),
    PUBLIC_URL: process.env.PUBLIC_URL ?? getApiUrl(stack),
    PHOTO_DIRECTORY: resolve(getDataDirectory(stack), 'photos'),
    MAIL_DIRECTORY: resolve(getDataDirectory(stack), 'mail'),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(stack.smtpPort),
    SMTP_SECURITY: 'none',
    VITE_API_URL: getApiUrl(stack),
    PYTHONUNBUFFERED: '1',
  };
}

/** Exits the process if it fails; `dev.database` has then printed the cause. */
export function prepareDatabase(
  stack: Stack,
  { shouldReset, shouldSeed }: { shouldReset: boolean; shouldSeed: boolean },
): void {
  if (shouldReset) {
    rmSync(getDataDirectory(stack), { recursive: true, force: true });
  }
  mkdirSync(getDataDirectory(stack), { recursive: true });

  const flags = [shouldReset ? '--reset' : '', shouldSeed ? '--seed' : ''];
  const { status } = spawnSync(`${PYTHON} dev.database ${flags.join(' ')}`, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...getEnvironment(stack) },
  });
  if (status !== 0) {
    process.exit(1);
  }
}

export function listServerCommands(
  stack: Stack,
  uvicornFlags: string,
): ConcurrentlyCommandInput[] {
  const env = getEnvironment(stack);
  const schedulePath = resolve(getDataDirectory(stack), 'beat-schedule');

  return [
    {
      name: 'api',
      env,
      command: `${PYTHON} uvicorn --factory dev.app:create_dev_app --host ${stack.apiHost} --port ${stack.apiPort} --no-access-log ${uvicornFlags}`,
    },
    {
      name: 'worker',
      env,
      command: `${PYTHON} celery --quiet --app siteattest.worker worker --beat --schedule "${schedulePath}" --pool solo --without-mingle --without-gossip`,
    },
    {
      name: 'mail',
      env,
      command: `${PYTHON} aiosmtpd --nosetuid --smtputf8 --listen 127.0.0.1:${stack.smtpPort} --class aiosmtpd.handlers.Mailbox "${env.MAIL_DIRECTORY}"`,
    },
  ];
}

/** Does not keep the process alive if the API never starts. */
export async function waitUntilApiIsUp(stack: Stack): Promise<void> {
  while (!(await fetch(`${getApiUrl(stack)}/health`).catch(() => null))?.ok) {
    await setTimeout(HEALTH_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
