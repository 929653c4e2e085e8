import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { advanceTime, getItems } from '../../dev/testing/sync-helpers';
import { buildTask } from '../../dev/testing/rows';
import { createTestPhone } from '../../dev/testing/test-phone';
import { submitDraft, captureDraftPhoto } from '../redux/thunks/drafts';
import { openPreferencesFile } from '../services/preferences/preferences';

// What version 1.0 stored on an offline phone. Never edit it: later versions must open it.
const FIXTURE_DIRECTORY = join(
  __dirname,
  '../../server/tests/compatibility/fixtures/phone-1',
);
const STORED_AT_MS = Date.parse('2027-01-05T23:01:00Z');
const STORED_ITEM_COUNT = 26;
const SUBMITTED_TASK_ID = 'cfdc0ce6-269c-4098-8597-45f1806df161';

function readStoredFiles(): [string, Buffer][] {
  return readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => /\.(state|jpg)$/.test(path))
    .map(path => [`/${path}`, readFileSync(join(FIXTURE_DIRECTORY, path))]);
}

/** Starts the app offline on the stored files and keychain. */
async function startStoredPhone() {
  jest.useFakeTimers({
    now: STORED_AT_MS,
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  const phone = await createTestPhone({ member: null });
  phone.setAirplaneMode(true);
  readStoredFiles().forEach(([key, bytes]) => phone.disk.files.set(key, bytes));
  await phone.deviceServices.keychain.writeSecret(
    readFileSync(join(FIXTURE_DIRECTORY, 'keychain.json'), 'utf8'),
  );
  await phone.services.credentials.restoreSession();
  const { member, company } = phone.services.credentials.getSession()!;
  // The in-memory server accepts only tokens that it issued.
  await phone.services.credentials.setSession(
    phone.server.createSession(member, company),
  );
  const runtime = await phone.startRuntime();
  await advanceTime();
  const [draft] = Object.values(runtime.store.getState().queue.draftsByTaskId);
  const tasks = [buildTask({ id: SUBMITTED_TASK_ID }), draft!.task];
  phone.server.database.putRows({ tasks });
  return { phone, runtime, draft: draft! };
}

test('opens every queued item and the draft', async () => {
  const { phone, runtime, draft } = await startStoredPhone();

  expect(getItems(runtime)).toHaveLength(STORED_ITEM_COUNT);
  expect(draft).toMatchObject({ note: 'Falta jabón', photos: [{}] });
  expect(phone.recordedErrors).toEqual([]);
});

test('opens the preferences', async () => {
  const { phone } = await startStoredPhone();

  const preferences = await openPreferencesFile(phone.services.files).read();

  expect(preferences).toMatchObject({ appearance: 'light', language: 'es' });
});

test('sends every queued item in order', async () => {
  const { phone, runtime } = await startStoredPhone();
  const operations = getItems(runtime).map(item => item.operation);

  phone.setAirplaneMode(false);
  await advanceTime(5000);

  expect(phone.server.appliedOperations.map(item => item.operation)).toEqual(
    operations,
  );
  expect(getItems(runtime)).toEqual([]);
  expect(phone.recordedErrors).toEqual([]);
});

test('uploads the stored photos of the submission and the draft', async () => {
  const { phone, runtime, draft } = await startStoredPhone();
  const storedPhotos = readStoredFiles()
    .filter(([key]) => key.endsWith('.jpg'))
    .map(([, bytes]) => bytes);
  await runtime.store.dispatch(captureDraftPhoto(draft.task));
  await runtime.store.dispatch(submitDraft(draft.task, draft.note, null));

  phone.setAirplaneMode(false);
  await advanceTime(5000);

  expect(storedPhotos).toHaveLength(2);
  expect([...phone.server.photos.values()]).toEqual(
    expect.arrayContaining(storedPhotos),
  );
});
