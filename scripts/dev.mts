/** `npm run dev [-- --reset]`: runs the server, Metro and the browser preview. */
import concurrently from 'concurrently';
import { parseArgs } from 'node:util';
import {
  DATABASE_URL,
  getEnvironment,
  listServerCommands,
  prepareDatabase,
  VITE_CONFIG_PATH,
  waitUntilApiIsUp,
  type Stack,
} from './stack';

const { values } = parseArgs({
  options: { reset: { type: 'boolean', default: false } },
});
const {
  API_HOST = '127.0.0.1',
  API_PORT = '8000',
  MAIL_PORT = '1025',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;

const stack: Stack = {
  databaseUrl: DATABASE_URL,
  apiHost: API_HOST,
  apiPort: Number(API_PORT),
  smtpPort: Number(MAIL_PORT),
};

prepareDatabase(stack, { shouldReset: values.reset, shouldSeed: true });

const { result } = concurrently(
  [
    ...listServerCommands(
      stack,
      '--reload --reload-dir siteattest --reload-dir dev',
    ),
    {
      name: 'metro',
      command: `react-native start --port ${METRO_PORT} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite --config ${VITE_CONFIG_PATH} --port ${PREVIEW_PORT}`,
      env: getEnvironment(stack),
    },
  ],
  {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
    padPrefix: true,
  },
);

result.catch(() => {
  process.exitCode = 1;
});

void waitUntilApiIsUp(stack).then(() =>
  console.log(`\nSiteAttest is ready at http://localhost:${PREVIEW_PORT}\n`),
);
