import { setTimeout } from 'node:timers/promises';
import { listSendableItems } from '../../src/sync/push';
import { createCompany } from '../support/company';
import { injectDeviceFault, performUserAction, type Ledger } from './actions';
import { createFaultyAdapter } from './faulty-network';
import {
  listActionViolations,
  listCacheViolations,
  listPhotoViolations,
} from './invariants';
import { createRandom, type Random } from './random';
import { SimulatedPhone } from './simulated-phone';

const NETWORK_FAULT_RATE = 0.04;
const DEVICE_FAULT_RATE = 0.05;
const ROLE_CHANGE_RATE = 0.01;
const MANUAL_SYNC_RATE = 0.2;
const STEP_INTERVAL_MS = 10;
const MAX_BACKLOG_COUNT = 15;
const MAX_DRAIN_ROUNDS = 300;

export interface SimulationOptions {
  seed: string;
  operationCount: number;
  isIdempotent?: boolean;
  /** Called between steps with the number of confirmed operations. */
  onProgress?: (confirmedCount: number) => Promise<void>;
}

async function createMembers() {
  const company = await createCompany();
  const secondSite = await company.addSite({
    name: 'Northgate Clinic',
    memberIds: [company.manager.id],
  });
  const siteIds = [company.site.id, secondSite.id];
  const members = [
    company.owner,
    company.manager,
    company.supervisor,
    company.staff,
    await company.addMember('Mateo Ortiz', 'staff', siteIds),
    await company.addMember('Lena Park', 'supervisor', siteIds),
  ];
  return { companyId: company.id, members };
}

async function changeRole(
  [ownerPhone, , ...phones]: SimulatedPhone[],
  random: Random,
) {
  const path = { member_id: random.pick(phones)!.member.id };
  const body = { role: random.pick(['staff', 'supervisor'] as const) };
  // It is an online action, which a network fault may fail.
  await ownerPhone.services.api
    .request('patch', '/members/{member_id}', { path, body })
    .catch(() => {});
}

function hasWorkToSend({ state }: SimulatedPhone) {
  const items = state.queue.items.map(item => ({
    ...item,
    nextAttemptAtMs: 0,
    state: item.state === 'refused' ? item.state : ('waiting' as const),
  }));
  return (
    listSendableItems(items, Date.now()).length > 0 ||
    items.some(item => item.isPushed && item.state !== 'refused')
  );
}

/** Keeps the phones from outrunning a slow server, which would leave everything to the end. */
async function limitBacklog(phone: SimulatedPhone) {
  const backlog = phone.state.queue.items.filter(
    item => item.state !== 'refused',
  );
  if (backlog.length > MAX_BACKLOG_COUNT) {
    await phone.runWithClock(() => phone.retryAndSync());
    await phone.runtime.engine.waitUntilIdle();
  }
}

async function drainQueues(phones: SimulatedPhone[]) {
  const syncAll = () =>
    Promise.all(
      phones.map(phone => phone.runWithClock(() => phone.retryAndSync())),
    );
  for (
    let round = 0;
    round < MAX_DRAIN_ROUNDS && phones.some(hasWorkToSend);
    round += 1
  ) {
    await syncAll();
    await setTimeout(200);
  }
  // Lets delayed duplicates arrive before the last pull.
  await setTimeout(500);
  await syncAll();
}

export async function runSimulation({
  seed,
  operationCount,
  isIdempotent = true,
  onProgress,
}: SimulationOptions) {
  const random = createRandom(seed);
  const network = { faultRate: NETWORK_FAULT_RATE, isIdempotent };
  const ledger: Ledger = { operations: [], photoDigests: new Map() };
  const { companyId, members } = await createMembers();
  const phones = members.map(
    member =>
      new SimulatedPhone(
        member,
        createFaultyAdapter(createRandom(`${seed}/${member.name}`), network),
      ),
  );
  await Promise.all(phones.map(phone => phone.start()));

  try {
    while (ledger.operations.length < operationCount) {
      const phone = random.pick(phones)!;
      const step = random.isChosen(DEVICE_FAULT_RATE)
        ? injectDeviceFault
        : performUserAction;
      await phone.runWithClock(() => step({ phone, random, ledger }));
      if (random.isChosen(MANUAL_SYNC_RATE)) {
        phone.runWithClock(() => phone.retryAndSync()).catch(() => {});
      }
      if (random.isChosen(ROLE_CHANGE_RATE)) {
        await changeRole(phones, random);
      }
      await limitBacklog(phone);
      await onProgress?.(ledger.operations.length);
      await setTimeout(STEP_INTERVAL_MS);
    }

    network.faultRate = 0;
    for (const phone of phones) {
      await phone.runWithClock(async () => phone.device.setAirplaneMode(false));
    }
    await drainQueues(phones);

    return {
      photoCount: ledger.photoDigests.size,
      refusedCount: phones.flatMap(phone => phone.state.queue.items).length,
      violations: [
        ...listActionViolations(companyId, ledger, phones),
        ...listPhotoViolations(companyId, ledger),
        ...(await Promise.all(phones.map(listCacheViolations))).flat(),
      ],
    };
  } finally {
    await Promise.all(phones.map(phone => phone.runtime.stop()));
  }
}
