import { AxiosError, type AxiosAdapter } from 'axios';
import { randomBytes } from 'node:crypto';
import { captureDraftPhoto, submitDraft } from '../../src/redux/thunks/drafts';
import { createServices } from '../../src/services/create-services';
import {
  startMemberRuntime,
  type MemberRuntime,
} from '../../src/sync/member-runtime';
import type { Changes, Company, Member, Task } from '../../src/types/rows';
import { createFakeSocket } from './fake-socket';
import { createMemoryDevice } from './memory-device';
import { MemoryServer } from './memory-server';
import { buildCompany, MANAGER, OWNER, SITE, STAFF, SUPERVISOR } from './rows';

export interface TestPhoneOptions {
  /** Null leaves the phone signed out. */
  member?: Member | null;
  company?: Company;
  /** Rows on the server, besides `SITE` and one member of each role. */
  rows?: Changes;
}

const startedRuntimes: MemberRuntime[] = [];

afterEach(() =>
  Promise.all(startedRuntimes.splice(0).map(runtime => runtime.stop())),
);

/** A signed-in phone with its own in-memory server. Start it with `renderApp` or `startRuntime`. */
export async function createTestPhone(options: TestPhoneOptions = {}) {
  const { member = STAFF, company = buildCompany(), rows = {} } = options;
  const server = new MemoryServer();
  const socket = createFakeSocket();
  const device = createMemoryDevice({
    apiUrl: 'http://server.test',
    download: async () => ({ status: 200, content: randomBytes(8) }),
    createPhotoContent: () => randomBytes(64),
  });
  const adapter: AxiosAdapter = request =>
    device.controls.getState().isAirplaneMode
      ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
      : server.adapter(request);
  const services = createServices(device.deviceServices, {
    adapter,
    createSocket: () => socket,
  });

  async function signIn(signedInMember: Member) {
    await services.credentials.setSession(
      server.createSession(signedInMember, company),
    );
  }

  /** Starts the store and the sync engine without any screen. */
  async function startRuntime() {
    const runtime = await startMemberRuntime(
      services,
      services.credentials.getSession()!,
    );
    startedRuntimes.push(runtime);
    return runtime;
  }

  server.database.putRows({
    sites: [SITE],
    members: [STAFF, SUPERVISOR, MANAGER, OWNER],
  });
  server.database.putRows(rows);
  if (member) {
    await signIn(member);
  }
  return { ...device, server, socket, services, signIn, startRuntime };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

export async function submitTask({ store }: MemberRuntime, task: Task) {
  for (let index = 0; index < task.photosRequired; index += 1) {
    await store.dispatch(captureDraftPhoto(task));
  }
  await store.dispatch(submitDraft(task, '', null));
}
