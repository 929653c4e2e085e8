import { enqueueOperation } from '../../src/redux/thunks/queue';
import type { MemberRuntime } from '../../src/sync/member-runtime';
import type { Task } from '../../src/types/rows';
import { createTestPhone, type TestPhoneOptions } from './test-phone';

const IDLE_TURN_COUNT = 20;

/** Runs fake timers for `durationMs`, then lets the started work finish. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  for (let turn = 0; turn < IDLE_TURN_COUNT; turn += 1) {
    await new Promise(resolve => setImmediate(resolve));
  }
}

/** Starts a phone's sync engine under fake timers, and waits for its first pull. */
export async function startSyncedPhone(options: TestPhoneOptions = {}) {
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  const phone = await createTestPhone(options);
  const runtime = await phone.startRuntime();
  await advanceTime();
  return { phone, runtime, server: phone.server };
}

export function getItems({ store }: MemberRuntime) {
  return store.getState().queue.items;
}

export function enqueueTaskCreation({ store }: MemberRuntime, task: Task) {
  const { siteId, title, instructions, assigneeId, dueAt, photosRequired } =
    task;
  const payload = {
    siteId,
    title,
    instructions,
    assigneeId,
    dueAt,
    photosRequired,
  };
  return store.dispatch(
    enqueueOperation(
      { entity: 'task', op: 'create', entityId: task.id, payload },
      { subject: title },
    ),
  );
}
