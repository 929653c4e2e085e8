import { DATABASE_URL, getApiUrl, type Stack } from '../../scripts/stack';

/** A run uses this port and the next two, and a database named after it. */
const BASE_PORT = Number(process.env.E2E_PORT ?? 8100);

export const TEST_STACK: Stack = {
  databaseUrl: Object.assign(new URL(DATABASE_URL), {
    pathname: `siteattest_e2e_${BASE_PORT}`,
  }).href,
  apiHost: '127.0.0.1',
  apiPort: BASE_PORT,
  smtpPort: BASE_PORT + 1,
};

export const API_URL = getApiUrl(TEST_STACK);
export const PREVIEW_PORT = BASE_PORT + 2;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
