import { createErrorReply } from '../../dev/testing/memory-server';
import {
  buildSubmission,
  buildTask,
  MANAGER,
  SUPERVISOR,
} from '../../dev/testing/rows';
import {
  advanceTime,
  enqueueTaskCreation,
  getItems,
  startSyncedPhone,
} from '../../dev/testing/sync-helpers';
import { selectRow } from '../redux/selectors/tables';
import {
  enqueueOperation,
  releaseItem,
  retryItems,
} from '../redux/thunks/queue';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/dates';

async function queueTasksOffline(count: number) {
  const started = await startSyncedPhone({ member: MANAGER });
  const tasks = Array.from({ length: count }, () => buildTask());
  started.phone.setAirplaneMode(true);
  for (const task of tasks) {
    await enqueueTaskCreation(started.runtime, task);
  }
  async function reconnect() {
    started.phone.setAirplaneMode(false);
    await advanceTime();
  }
  return { ...started, tasks, reconnect };
}

test('sends queued items in order, in one request, on reconnect', async () => {
  const { runtime, server, tasks, reconnect } = await queueTasksOffline(3);

  await reconnect();

  expect(
    server.appliedOperations.map(({ operation }) => operation.entityId),
  ).toEqual(tasks.map(task => task.id));
  expect(server.countRequests('/sync/push')).toBe(1);
  expect(getItems(runtime)).toEqual([]);
});

test('uses no attempts while offline', async () => {
  const { runtime } = await queueTasksOffline(1);

  await advanceTime(3 * HOUR_MS);

  expect(getItems(runtime)).toMatchObject([{ state: 'waiting', attempts: 0 }]);
});

test('retries after 5 s, 30 s, 2 min and then every 10 min', async () => {
  const { server, reconnect } = await queueTasksOffline(1);
  const attemptTimesMs: number[] = [];
  const failAttempt = async () => {
    attemptTimesMs.push(Date.now());
    return { status: 503 };
  };
  server.script('/sync/push', ...Array(6).fill(failAttempt));

  await reconnect();
  await advanceTime(23 * MINUTE_MS);

  const delaysMs = attemptTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - attemptTimesMs[index]);
  expect(delaysMs).toEqual([
    5 * SECOND_MS,
    30 * SECOND_MS,
    2 * MINUTE_MS,
    10 * MINUTE_MS,
    10 * MINUTE_MS,
  ]);
});

test('marks an item failed after 10 attempts', async () => {
  const { runtime, server, reconnect } = await queueTasksOffline(1);
  server.replies.set('/sync/push', { status: 503 });

  await reconnect();
  await advanceTime(3 * HOUR_MS);

  expect(server.countRequests('/sync/push')).toBe(10);
  expect(getItems(runtime)).toMatchObject([
    { state: 'failed', lastError: 'server_unavailable' },
  ]);
});

test('retries an item that failed for network reasons on reconnect', async () => {
  const { phone, runtime, server, reconnect } = await queueTasksOffline(1);
  server.script('/sync/push', ...Array(10).fill('dropRequest'));
  await reconnect();
  await advanceTime(3 * HOUR_MS);
  phone.setAirplaneMode(true);

  await reconnect();

  expect(getItems(runtime)).toEqual([]);
});

test('refuses an item at once on a 4xx response', async () => {
  const { runtime, server, reconnect } = await queueTasksOffline(1);
  server.script('/sync/push', createErrorReply(403, 'forbidden'));

  await reconnect();

  expect(getItems(runtime)).toMatchObject([
    { state: 'refused', attempts: 1, lastError: 'forbidden' },
  ]);
});

test('S1: resends the same item id when responses are lost', async () => {
  const { runtime, server, reconnect } = await queueTasksOffline(1);
  server.script('/sync/push', 'dropResponse', 'dropResponse', 'dropResponse');

  await reconnect();
  await advanceTime(3 * MINUTE_MS);

  expect(server.appliedOperations).toHaveLength(1);
  expect(getItems(runtime)).toEqual([]);
});

test.each([
  ['HTML', '<html>Accept the terms</html>'],
  ['unrelated JSON', { portal: true }],
])('S3: keeps the item when a 200 response holds %s', async (_name, data) => {
  const { runtime, server, reconnect } = await queueTasksOffline(1);
  server.script('/sync/push', { status: 200, data });

  await reconnect();

  expect(getItems(runtime)).toMatchObject([
    { state: 'waiting', isPushed: false, lastError: 'network' },
  ]);
});

test("S3: retries after a captive portal's 403 page", async () => {
  const { runtime, server, reconnect } = await queueTasksOffline(1);
  server.script('/sync/push', { status: 403, data: '<html>Blocked</html>' });
  await reconnect();

  await advanceTime(5 * SECOND_MS);

  expect(getItems(runtime)).toEqual([]);
});

test('S4: keeps only the refused item, with its reason', async () => {
  const { runtime, server, tasks, reconnect } = await queueTasksOffline(5);
  server.refusals.set(tasks[1].id, 'invalid_input');

  await reconnect();

  expect(getItems(runtime)).toMatchObject([
    { operation: { entityId: tasks[1].id }, lastError: 'invalid_input' },
  ]);
  expect(
    selectRow(runtime.store.getState(), 'tasks', tasks[1].id),
  ).toBeUndefined();
});

test('S4: sends a refused item again on Retry', async () => {
  const { runtime, server, tasks, reconnect } = await queueTasksOffline(1);
  server.refusals.set(tasks[0].id, 'site_archived');
  await reconnect();
  server.refusals.clear();

  await runtime.store.dispatch(retryItems(() => true));
  await advanceTime();

  expect(getItems(runtime)).toEqual([]);
});

test('sends items singly after a whole batch fails', async () => {
  const { runtime, server, tasks, reconnect } = await queueTasksOffline(3);
  server.script('/sync/push', { status: 500 }, { status: 500 });

  await reconnect();

  expect(getItems(runtime).map(item => item.operation.entityId)).toEqual([
    tasks[0].id,
  ]);
});

test('holds an edit back while the creation of its task is refused', async () => {
  const { runtime, server, tasks, reconnect } = await queueTasksOffline(1);
  server.script('/sync/push', createErrorReply(403, 'forbidden'));
  await reconnect();

  await runtime.store.dispatch(
    enqueueOperation(
      { entity: 'task', op: 'delete', entityId: tasks[0].id },
      { subject: '' },
    ),
  );
  await advanceTime();

  expect(server.countRequests('/sync/push')).toBe(1);
});

test('sends a held item with its released payload', async () => {
  const task = buildTask();
  const { runtime, server } = await startSyncedPhone({
    member: MANAGER,
    rows: { tasks: [task] },
  });
  const edit = { entity: 'task', op: 'update', entityId: task.id } as const;
  const itemId = await runtime.store.dispatch(
    enqueueOperation(
      { ...edit, payload: {} },
      { subject: '', holdMs: MINUTE_MS },
    ),
  );
  await advanceTime(SECOND_MS);

  await runtime.store.dispatch(
    releaseItem(itemId, { ...edit, payload: { title: 'Lobby' } }),
  );
  await advanceTime();

  expect(server.appliedOperations).toMatchObject([
    { operation: { payload: { title: 'Lobby' } } },
  ]);
});

test("S14: shows the other reviewer's decision after a refusal", async () => {
  const submission = buildSubmission(buildTask());
  const { phone, runtime, server } = await startSyncedPhone({
    member: SUPERVISOR,
    rows: { submissions: [submission] },
  });
  phone.setAirplaneMode(true);
  const payload = { status: 'rejected', rejectReason: 'Dusty' } as const;
  await runtime.store.dispatch(
    enqueueOperation(
      { entity: 'submission', op: 'update', entityId: submission.id, payload },
      { subject: '' },
    ),
  );
  server.database.putRows({
    submissions: [
      { ...submission, status: 'approved', reviewerId: MANAGER.id },
    ],
  });
  server.refusals.set(submission.id, 'already_reviewed');

  phone.setAirplaneMode(false);
  await advanceTime();

  expect(
    selectRow(runtime.store.getState(), 'submissions', submission.id)?.status,
  ).toBe('approved');
  expect(getItems(runtime)).toMatchObject([{ lastError: 'already_reviewed' }]);
});
