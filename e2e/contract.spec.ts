/** The in-memory server of the Jest tests must answer as the real one does. */
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MemoryServer } from '../dev/testing/memory-server';
import { buildTask } from '../dev/testing/rows';
import { createApi } from '../src/services/api/api';
import { createCredentials } from '../src/services/api/credentials';
import { publicApi } from './support/api';
import type { TestCompany } from './support/company';
import { expect, test } from './support/fixtures';

const PHOTO = readFileSync('dev/demo-photos/lobby.jpg');
const PHOTO_SHA256 = createHash('sha256').update(PHOTO).digest('hex');

async function connectToReal(company: TestCompany) {
  const task = await company.addTask();
  return {
    session: company.staff.session,
    taskId: task.id,
    adapter: undefined,
  };
}

async function connectToMemory({ staff }: TestCompany) {
  const server = new MemoryServer();
  const task = buildTask();
  server.database.putRows({ tasks: [task] });
  const session = server.createSession(
    staff.session.member,
    staff.session.company,
  );
  return { session, taskId: task.id, adapter: server.adapter };
}

for (const [name, connect] of Object.entries({
  real: connectToReal,
  memory: connectToMemory,
})) {
  async function createClient(company: TestCompany, tokens = {}) {
    const { session, taskId, adapter } = await connect(company);
    const credentials = createCredentials({
      readSecret: async () => null,
      writeSecret: async () => {},
      deleteSecret: async () => {},
    });
    await credentials.setSession({ ...session, ...tokens });
    const api = createApi(publicApi.defaults.baseURL!, credentials, adapter);

    const now = new Date().toISOString();
    const photo = { id: randomUUID(), takenAt: now, width: 1200, height: 1600 };
    const item = {
      id: randomUUID(),
      entity: 'submission' as const,
      op: 'create' as const,
      entityId: randomUUID(),
      updatedAt: now,
      payload: {
        taskId,
        note: '',
        capturedAt: now,
        fix: null,
        photos: [photo],
      },
    };

    function uploadPhoto(sha256 = PHOTO_SHA256) {
      const form = new FormData();
      Object.entries({
        id: photo.id,
        submissionId: item.entityId,
        takenAt: now,
        sha256,
      }).forEach(([field, value]) => form.append(field, value));
      form.append('file', new Blob([PHOTO]), 'photo.jpg');
      return api.uploadPhoto(form, {});
    }

    return {
      credentials,
      item,
      uploadPhoto,
      push: () =>
        api.request('post', '/sync/push', {
          body: { sentAt: now, items: [item] },
        }),
      pull: (since = '') =>
        api.request('get', '/sync/pull', { query: { since } }),
    };
  }

  test.describe(`contract of the ${name} server`, () => {
    test('the first pull starts a snapshot and the next is empty', async ({
      company,
    }) => {
      const client = await createClient(company);

      const firstPage = await client.pull();
      const secondPage = await client.pull(firstPage.cursor);

      expect([
        firstPage.startsSnapshot,
        firstPage.changes.tasks?.length,
      ]).toEqual([true, 1]);
      expect(secondPage).toEqual({
        changes: {},
        cursor: firstPage.cursor,
        hasMore: false,
        startsSnapshot: false,
      });
    });

    test('a repeated push is applied, and returns its one row', async ({
      company,
    }) => {
      const client = await createClient(company);
      await client.push();

      const response = await client.push();

      expect(response.results).toEqual([
        { id: client.item.id, status: 'applied', error: null },
      ]);
      expect(response.changes.submissions).toMatchObject([
        { id: client.item.entityId, isComplete: false },
      ]);
    });

    test('the last photo completes its submission', async ({ company }) => {
      const client = await createClient(company);
      await client.push();

      const receipt = await client.uploadPhoto();

      expect(receipt.sha256).toBe(PHOTO_SHA256);
      expect((await client.pull()).changes.submissions).toMatchObject([
        { isComplete: true },
      ]);
    });

    test('a photo with a wrong digest is refused', async ({ company }) => {
      const client = await createClient(company);
      await client.push();

      await expect(client.uploadPhoto('0'.repeat(64))).rejects.toMatchObject({
        code: 'checksum_mismatch',
      });
    });

    test('an invalid access token is refreshed', async ({ company }) => {
      const client = await createClient(company, { accessToken: 'expired' });

      expect((await client.pull()).startsSnapshot).toBe(true);
    });

    test('an invalid refresh token signs the member out', async ({
      company,
    }) => {
      const client = await createClient(company, {
        accessToken: 'expired',
        refreshToken: 'revoked',
      });

      await expect(client.pull()).rejects.toMatchObject({
        code: 'unauthenticated',
      });

      expect(client.credentials.getSession()).toBeNull();
    });
  });
}
