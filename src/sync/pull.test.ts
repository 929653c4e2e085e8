import { createErrorReply } from '../../dev/testing/memory-server';
import { buildCompany, buildTask, MANAGER } from '../../dev/testing/rows';
import {
  advanceTime,
  enqueueTaskCreation,
  getItems,
  startSyncedPhone,
} from '../../dev/testing/sync-helpers';
import { selectIsDeactivated } from '../redux/selectors/sync';
import { selectRow, selectRows } from '../redux/selectors/tables';
import { enqueueOperation } from '../redux/thunks/queue';
import { SYNC_INTERVAL_MS } from './engine';

test('pulls every 60 s', async () => {
  const { runtime, server } = await startSyncedPhone();
  const task = buildTask();
  server.database.putRows({ tasks: [task] });

  await advanceTime(SYNC_INTERVAL_MS);

  expect(selectRows(runtime.store.getState(), 'tasks')).toEqual([task]);
});

test('pulls on a socket event', async () => {
  const { phone, runtime, server } = await startSyncedPhone();
  const task = buildTask();
  server.database.putRows({ tasks: [task] });

  phone.socket.emitEvent('sync:changed');
  await advanceTime();

  expect(selectRows(runtime.store.getState(), 'tasks')).toEqual([task]);
});

test('reconnects a socket that the server refused, after the next pull', async () => {
  const { phone } = await startSyncedPhone();
  phone.socket.disconnect();

  await advanceTime(SYNC_INTERVAL_MS);

  expect(phone.socket.active).toBe(true);
});

test('keeps the cache when a snapshot fails before its last page', async () => {
  const task = buildTask();
  const { runtime, server } = await startSyncedPhone({
    rows: { tasks: [task] },
  });
  const firstPage = {
    changes: {},
    cursor: 'page-2',
    hasMore: true,
    startsSnapshot: true,
  };
  server.script('/sync/pull', { status: 200, data: firstPage }, 'dropRequest');

  await runtime.engine.syncNow();

  expect(selectRows(runtime.store.getState(), 'tasks')).toEqual([task]);
});

test('S11: a snapshot replaces the cached rows and leaves the queue', async () => {
  const [formerTask, newTask, queuedTask] = [
    buildTask(),
    buildTask(),
    buildTask(),
  ];
  const { runtime, server } = await startSyncedPhone({
    member: MANAGER,
    rows: { tasks: [formerTask] },
  });
  server.replies.set('/sync/push', { status: 503 });
  await enqueueTaskCreation(runtime, queuedTask);
  server.removeFromScope(formerTask.id);
  server.database.putRows({ tasks: [newTask] });

  await runtime.engine.syncNow();

  expect(
    selectRows(runtime.store.getState(), 'tasks').map(task => task.id),
  ).toEqual([newTask.id, queuedTask.id]);
});

test('S13: a task deleted on the phone stays deleted when a pull comes first', async () => {
  const task = buildTask();
  const { runtime, server } = await startSyncedPhone({ member: MANAGER });
  await enqueueTaskCreation(runtime, task);
  await advanceTime();
  server.replies.set('/sync/push', { status: 503 });
  await runtime.store.dispatch(
    enqueueOperation(
      { entity: 'task', op: 'delete', entityId: task.id },
      { subject: '' },
    ),
  );
  server.database.putRows({ tasks: [{ ...task, title: 'Edited elsewhere' }] });

  await runtime.engine.syncNow();

  expect(selectRow(runtime.store.getState(), 'tasks', task.id)).toMatchObject({
    title: 'Edited elsewhere',
    deleted: true,
  });
});

test("clears a deactivated member's cache", async () => {
  const { runtime, server } = await startSyncedPhone({
    rows: { tasks: [buildTask()] },
  });
  server.replies.set('/sync/pull', createErrorReply(403, 'member_deactivated'));

  await runtime.engine.syncNow();

  expect(selectIsDeactivated(runtime.store.getState())).toBe(true);
  expect(selectRows(runtime.store.getState(), 'tasks')).toEqual([]);
});

test('sends work that an expired subscription held back, once the company changes', async () => {
  const task = buildTask();
  const { runtime, server } = await startSyncedPhone({ member: MANAGER });
  server.refusals.set(task.id, 'subscription_expired');
  await enqueueTaskCreation(runtime, task);
  await advanceTime();
  server.refusals.clear();
  server.database.putRows({ companies: [buildCompany({ planId: 'team' })] });

  await advanceTime(SYNC_INTERVAL_MS);

  expect(getItems(runtime)).toEqual([]);
});
