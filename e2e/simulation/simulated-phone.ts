import type { AxiosAdapter } from 'axios';
import { AsyncLocalStorage } from 'node:async_hooks';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  createMemoryDevice,
  type MemoryDevice,
} from '../../dev/testing/memory-device';
import { retryItems } from '../../src/redux/thunks/queue';
import { createServices } from '../../src/services/create-services';
import type { Services } from '../../src/services/services';
import {
  startMemberRuntime,
  type MemberRuntime,
} from '../../src/sync/member-runtime';
import type { TestMember } from '../support/member';
import { API_URL } from '../support/test-stack';

const PHOTO = readFileSync('e2e/simulation/tiny.jpg');

// Phones share this process, so each one's clock follows its asynchronous context.
const currentPhone = new AsyncLocalStorage<SimulatedPhone>();
const getTrueTimeMs = Date.now;
Date.now = () =>
  getTrueTimeMs() + (currentPhone.getStore()?.clockOffsetMs ?? 0);

/** The app's real store and sync engine, on a device in memory. */
export class SimulatedPhone {
  clockOffsetMs = 0;
  device!: MemoryDevice;
  services!: Services;
  runtime!: MemberRuntime;

  constructor(
    readonly member: TestMember,
    private readonly adapter: AxiosAdapter,
  ) {}

  get state() {
    return this.runtime.store.getState();
  }

  runWithClock<TResult>(action: () => Promise<TResult>) {
    return currentPhone.run(this, action);
  }

  async start(files = new Map<string, Buffer>()) {
    this.device = createMemoryDevice({
      apiUrl: API_URL,
      download: async () => ({ status: 200, content: PHOTO }),
      // Decoders ignore trailing bytes, which give each photo its own checksum.
      createPhotoContent: () => Buffer.concat([PHOTO, randomBytes(8)]),
    });
    this.device.disk.files = files;
    this.services = createServices(this.device.deviceServices, {
      adapter: this.adapter,
    });
    await this.services.credentials.setSession(this.member.session);
    this.runtime = await this.runWithClock(() =>
      startMemberRuntime(this.services, this.member.session),
    );
  }

  /** The new process gets the bytes on disk at this instant; later writes of the old one are lost. */
  async killAndRestart() {
    const files = new Map(this.device.disk.files);
    void this.runtime.stop();
    await this.start(files);
  }

  async signOutAndIn() {
    await this.services.credentials.setSession(null);
    await this.runtime.stop();
    await this.start(this.device.disk.files);
  }

  /** What the Sync now button does, except that refused items stay for the final check. */
  async retryAndSync() {
    await this.runtime.store.dispatch(
      retryItems(item => item.state !== 'refused'),
    );
    await this.runtime.engine.syncNow();
  }
}
