/** `npm run test:soak -- [seed] [operationCount]`: the simulation, while servers are killed. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import {
  getEnvironment,
  listServerCommands,
  prepareDatabase,
  waitUntilApiIsUp,
} from '../../scripts/stack';
import { PREVIEW_PORT, TEST_STACK } from '../support/test-stack';
import { runSimulation } from './simulate';

const KILL_COUNT = 9;
// The soak serves no preview. It runs a Redis of its own there, which it may kill.
const REDIS_PORT = PREVIEW_PORT;

const [seed = String(Date.now()), operationCountText = '10000'] =
  process.argv.slice(2);
const operationCount = Number(operationCountText);
const children = new Map<string, ChildProcess>();

function listCommands(): Map<string, string> {
  const serverCommands = listServerCommands(
    TEST_STACK,
    '--log-level critical',
  ) as { name: string; command: string }[];
  return new Map([
    ['redis', `redis-server --bind 127.0.0.1 --port ${REDIS_PORT} --save ''`],
    ...serverCommands.map(({ name, command }) => [name, command] as const),
  ]);
}

function startProcess(name: string) {
  const env = {
    ...process.env,
    ...getEnvironment(TEST_STACK),
    REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}/0`,
  };
  children.set(
    name,
    spawn(listCommands().get(name)!, {
      shell: true,
      detached: true,
      stdio: 'ignore',
      env,
    }),
  );
}

function killProcess(name: string) {
  // A negative id addresses the whole process group.
  process.kill(-children.get(name)!.pid!, 'SIGKILL');
  children.delete(name);
}

let killedCount = 0;

async function killServerWhenDue(confirmedCount: number) {
  if (
    confirmedCount < ((killedCount + 1) * operationCount) / (KILL_COUNT + 1) ||
    killedCount === KILL_COUNT
  ) {
    return;
  }
  const name = ['api', 'redis', 'worker'][killedCount % 3];
  killedCount += 1;
  console.log(`${confirmedCount} operations: killing ${name}`);
  const exit = once(children.get(name)!, 'exit');
  killProcess(name);
  await exit;
  // The phones keep working during the outage.
  setTimeout(() => startProcess(name), 2000);
}

async function runSoak() {
  prepareDatabase(TEST_STACK, { shouldReset: true, shouldSeed: false });
  process.on('exit', () => [...children.keys()].forEach(killProcess));
  process.on('SIGINT', () => process.exit(130));
  [...listCommands().keys()].forEach(startProcess);
  await waitUntilApiIsUp(TEST_STACK);

  const { violations, photoCount, refusedCount } = await runSimulation({
    seed,
    operationCount,
    onProgress: killServerWhenDue,
  });
  violations.forEach(violation => console.error(violation));
  console.log(
    `Seed ${seed}: ${operationCount} operations, ${photoCount} photos, ${refusedCount} obsolete actions refused, ${violations.length} violations`,
  );
  process.exit(violations.length === 0 ? 0 : 1);
}

void runSoak();
