import { buildMember, buildTask, MANAGER, STAFF } from '../../dev/testing/rows';
import {
  advanceTime,
  enqueueTaskCreation,
  getItems,
  startSyncedPhone,
} from '../../dev/testing/sync-helpers';
import { submitTask, type TestPhone } from '../../dev/testing/test-phone';
import { selectRows } from '../redux/selectors/tables';
import { selectTaskProgress } from '../redux/selectors/tasks';
import { captureDraftPhoto, submitDraft } from '../redux/thunks/drafts';
import { SECOND_MS } from '../utils/dates';
import type { MemberRuntime } from './member-runtime';

const task = buildTask({ photosRequired: 1 });

function listKeys({ disk }: TestPhone, directoryName: string) {
  return [...disk.files.keys()].filter(key =>
    key.includes(`/${directoryName}/`),
  );
}

function truncateFiles({ disk }: TestPhone, keys: string[]) {
  keys.forEach(key =>
    disk.files.set(key, disk.files.get(key)!.subarray(0, 20)),
  );
}

/** Restarts from the bytes on disk at this moment, as after a kill. */
async function killAndRestart(phone: TestPhone, runtime: MemberRuntime) {
  const files = new Map(phone.disk.files);
  await runtime.stop();
  phone.disk.files = files;
  const restartedRuntime = await phone.startRuntime();
  await advanceTime();
  return restartedRuntime;
}

async function startOffline(tasks = [task]) {
  const started = await startSyncedPhone({ rows: { tasks } });
  started.phone.setAirplaneMode(true);
  return started;
}

test('opens offline with the cached rows', async () => {
  const { phone, runtime } = await startOffline();

  const restarted = await killAndRestart(phone, runtime);

  expect(selectRows(restarted.store.getState(), 'tasks')).toEqual([task]);
});

test('S5: resumes an upload after a kill', async () => {
  const { phone, runtime, server } = await startSyncedPhone({
    rows: { tasks: [task] },
  });
  server.script(
    '/photos',
    (_handle, { signal }) =>
      new Promise((_resolve, reject) =>
        signal?.addEventListener?.('abort', reject),
      ),
  );
  await submitTask(runtime, task);
  await advanceTime();

  const restarted = await killAndRestart(phone, runtime);

  expect([server.photos.size, getItems(restarted)]).toEqual([1, []]);
});

test('S5: keeps the draft when a kill truncates the write of its submission', async () => {
  const { phone, runtime } = await startOffline();
  await submitTask(runtime, task);
  truncateFiles(phone, listKeys(phone, 'queue').slice(-1));

  const restarted = await killAndRestart(phone, runtime);

  expect(
    restarted.store.getState().queue.draftsByTaskId[task.id].photos,
  ).toHaveLength(1);
  expect(listKeys(phone, 'photos')).toHaveLength(1);
});

test('keeps earlier work when a power loss empties the last writes', async () => {
  const { phone, runtime } = await startOffline();
  await submitTask(runtime, task);
  await runtime.store.dispatch(captureDraftPhoto(buildTask()));
  truncateFiles(phone, listKeys(phone, 'queue').slice(-3));

  const restarted = await killAndRestart(phone, runtime);

  expect(getItems(restarted)).toMatchObject([{ subject: task.title }]);
});

test('S5: remembers the task and its draft after a kill with the camera open', async () => {
  const { phone, runtime } = await startOffline();
  await runtime.store.dispatch(captureDraftPhoto(task));
  phone.services.camera.capturePhoto = () => new Promise(() => {});
  void runtime.store.dispatch(captureDraftPhoto(task));
  await advanceTime();

  const restarted = await killAndRestart(phone, runtime);

  expect(restarted.store.getState().queue).toMatchObject({
    capturingTaskId: task.id,
    draftsByTaskId: { [task.id]: { photos: [{ width: 1200 }] } },
  });
});

test('S6: uploads the queue and rebuilds a truncated cache after the container moves', async () => {
  const tasks = [1, 2, 3].map(() => buildTask({ photosRequired: 1 }));
  const { phone, runtime, server } = await startOffline(tasks);
  for (const queuedTask of tasks) {
    await submitTask(runtime, queuedTask);
  }
  truncateFiles(phone, listKeys(phone, 'cache'));
  phone.disk.container = 'file:///moved';
  const restarted = await killAndRestart(phone, runtime);

  phone.setAirplaneMode(false);
  await advanceTime();

  expect(server.photos.size).toBe(3);
  expect(selectRows(restarted.store.getState(), 'tasks')).toHaveLength(3);
});

test('S7: reports a full disk at Submit and leaves the task open', async () => {
  const { phone, runtime } = await startOffline();
  await runtime.store.dispatch(captureDraftPhoto(task));
  phone.disk.isFull = true;

  await expect(
    runtime.store.dispatch(submitDraft(task, '', null)),
  ).rejects.toMatchObject({ code: 'disk_full' });

  expect(
    selectTaskProgress(runtime.store.getState(), task.id, Date.now())?.status,
  ).toBe('open');
});

test('keeps a sent item until the cache that holds its result is on disk', async () => {
  const { phone, runtime } = await startSyncedPhone({ member: MANAGER });
  const { documents } = phone.services.files;
  const { writeText } = documents;
  documents.writeText = (path, text) =>
    path.includes('/cache/')
      ? Promise.reject(new Error('EIO'))
      : writeText(path, text);

  await enqueueTaskCreation(runtime, buildTask());
  await advanceTime();

  expect(getItems(runtime)).toMatchObject([{ isPushed: true }]);
});

test('refuses to start on an unreadable queue, and keeps its files', async () => {
  const { phone, runtime } = await startOffline();
  await submitTask(runtime, task);
  await runtime.stop();
  truncateFiles(phone, listKeys(phone, 'queue'));
  const files = new Map(phone.disk.files);

  await expect(phone.startRuntime()).rejects.toThrow('No intact generation');

  expect(phone.disk.files).toEqual(files);
});

test('S8: refreshes an expired token once for five queued items', async () => {
  const tasks = [1, 2, 3, 4, 5].map(() => buildTask({ photosRequired: 1 }));
  const { phone, runtime, server } = await startOffline(tasks);
  for (const queuedTask of tasks) {
    await submitTask(runtime, queuedTask);
  }
  server.expireAccessTokens();

  phone.setAirplaneMode(false);
  await advanceTime();

  expect([server.countRequests('/auth/refresh'), server.photos.size]).toEqual([
    1, 5,
  ]);
});

test.each([
  ['S9: its response is lost', 'dropResponse' as const],
  ['it returns 429', { status: 429 }],
  ['it returns 500', { status: 500 }],
  ["a proxy's page returns 401", { status: 401, data: '<html></html>' }],
])(
  'stays signed in and syncs after a refresh fails: %s',
  async (_name, outcome) => {
    const { phone, runtime, server } = await startSyncedPhone({
      member: MANAGER,
    });
    server.expireAccessTokens();
    server.script('/auth/refresh', outcome);

    await enqueueTaskCreation(runtime, buildTask());
    await advanceTime(5 * SECOND_MS);

    expect(phone.services.credentials.getSession()).not.toBeNull();
    expect(getItems(runtime)).toEqual([]);
  },
);

test('signs out when the refresh token is refused, and keeps the unsent item', async () => {
  const { phone, runtime, server } = await startSyncedPhone({
    member: MANAGER,
  });
  server.revokeSessions();

  await enqueueTaskCreation(runtime, buildTask());
  await advanceTime();

  expect(phone.services.credentials.getSession()).toBeNull();
  expect(getItems(runtime)).toMatchObject([{ state: 'waiting', attempts: 0 }]);
});

describe('S10: a shared phone', () => {
  async function switchFromAnaToBen() {
    const { phone, runtime, server } = await startSyncedPhone({
      rows: { tasks: [task] },
    });
    let finishAnasPull = () => {};
    server.script('/sync/push', { status: 503 });
    server.script('/sync/pull', async handle => {
      const reply = await handle();
      await new Promise<void>(resolve => (finishAnasPull = resolve));
      return reply;
    });
    await submitTask(runtime, task);
    await advanceTime();
    server.removeFromScope(task.id);

    await phone.signIn(buildMember({ name: 'Ben' }));
    const bensRuntime = await phone.startRuntime();
    finishAnasPull();
    await runtime.stop();
    await advanceTime(10 * SECOND_MS);
    return { phone, server, bensRuntime };
  }

  test("Ben sees and sends nothing of Ana's", async () => {
    const { server, bensRuntime } = await switchFromAnaToBen();

    expect(selectRows(bensRuntime.store.getState(), 'tasks')).toEqual([]);
    expect([getItems(bensRuntime), server.appliedOperations]).toEqual([[], []]);
  });

  test("Ana's cache is deleted", async () => {
    const { phone } = await switchFromAnaToBen();

    expect(listKeys(phone, `${STAFF.id}/cache`)).toEqual([]);
  });

  test("Ana's work is sent when she returns", async () => {
    const { phone, server } = await switchFromAnaToBen();
    server.database.putRows({ tasks: [task] });

    await phone.signIn(STAFF);
    await phone.startRuntime();
    await advanceTime();

    expect(server.appliedOperations).toMatchObject([{ memberId: STAFF.id }]);
    expect(server.photos.size).toBe(1);
  });
});
