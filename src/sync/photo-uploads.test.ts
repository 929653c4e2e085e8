import { buildTask } from '../../dev/testing/rows';
import {
  advanceTime,
  enqueueTaskCreation,
  getItems,
  startSyncedPhone,
} from '../../dev/testing/sync-helpers';
import { submitTask, type TestPhone } from '../../dev/testing/test-phone';
import { selectTaskProgress } from '../redux/selectors/tasks';
import { discardItem } from '../redux/thunks/queue';
import { SECOND_MS } from '../utils/dates';

const task = buildTask({ photosRequired: 2 });

function listUnsentPhotoKeys({ disk }: TestPhone) {
  return [...disk.files.keys()].filter(
    key => key.startsWith('/documents') && key.endsWith('.jpg'),
  );
}

async function submitWithFailingSecondPhoto() {
  const started = await startSyncedPhone({ rows: { tasks: [task] } });
  started.server.script('/photos', handle => handle(), { status: 500 });
  await submitTask(started.runtime, task);
  await advanceTime();
  return started;
}

test('uploads every photo, then deletes the item and its files', async () => {
  const { phone, runtime, server } = await startSyncedPhone({
    rows: { tasks: [task] },
  });

  await submitTask(runtime, task);
  await advanceTime();

  expect(server.photos.size).toBe(2);
  expect([getItems(runtime), listUnsentPhotoKeys(phone)]).toEqual([[], []]);
});

test('shows the task as submitted at every step of its upload', async () => {
  const { runtime } = await startSyncedPhone({ rows: { tasks: [task] } });
  const statuses = new Set();
  await submitTask(runtime, task);

  runtime.store.subscribe(() =>
    statuses.add(
      selectTaskProgress(runtime.store.getState(), task.id, Date.now())?.status,
    ),
  );
  await advanceTime();

  expect([...statuses]).toEqual(['submitted']);
});

test('S2: keeps one item waiting after photo 2 fails', async () => {
  const { runtime } = await submitWithFailingSecondPhoto();

  expect(getItems(runtime)).toMatchObject([
    { state: 'waiting', pendingPhotoIds: [expect.any(String)] },
  ]);
});

test('S2: retries only the photo that failed', async () => {
  const { runtime, server } = await submitWithFailingSecondPhoto();

  await advanceTime(5 * SECOND_MS);

  expect([
    server.countRequests('/sync/push'),
    server.countRequests('/photos'),
  ]).toEqual([1, 3]);
  expect(getItems(runtime)).toEqual([]);
});

test('S3: keeps the files when a receipt does not confirm the checksum', async () => {
  const { phone, runtime, server } = await startSyncedPhone({
    rows: { tasks: [task] },
  });
  server.replies.set('/photos', { status: 200, data: { sha256: 'other' } });

  await submitTask(runtime, task);
  await advanceTime();

  expect(listUnsentPhotoKeys(phone)).toHaveLength(2);
  expect(getItems(runtime)[0].pendingPhotoIds).toHaveLength(2);
});

test('sends a small item while an upload is stalled', async () => {
  const { runtime, server } = await startSyncedPhone({
    rows: { tasks: [task] },
  });
  let resumeUpload = () => {};
  server.script('/photos', handle =>
    new Promise<void>(resolve => (resumeUpload = resolve)).then(handle),
  );
  await submitTask(runtime, task);
  await advanceTime();

  await enqueueTaskCreation(runtime, buildTask());
  await advanceTime();

  expect(getItems(runtime).map(item => item.operation.entity)).toEqual([
    'submission',
  ]);
  resumeUpload();
});

test('refuses an item whose photo file is missing', async () => {
  const { phone, runtime } = await submitWithFailingSecondPhoto();
  listUnsentPhotoKeys(phone).forEach(key => phone.disk.files.delete(key));

  await advanceTime(5 * SECOND_MS);

  expect(getItems(runtime)).toMatchObject([
    { state: 'refused', lastError: 'photo_missing' },
  ]);
});

test('withdraws a partly sent submission on Discard', async () => {
  const { phone, runtime, server } = await submitWithFailingSecondPhoto();

  await runtime.store.dispatch(discardItem(getItems(runtime)[0]));
  await advanceTime();

  expect(server.appliedOperations.map(({ operation }) => operation.op)).toEqual(
    ['create', 'delete'],
  );
  expect(listUnsentPhotoKeys(phone)).toEqual([]);
});
