import { createFakePush } from '../../dev/stand-ins/fake-push';
import { buildAnnouncement } from '../../dev/testing/billing-rows';
import {
  buildSubmission,
  buildTask,
  SITE,
  STAFF,
  SUPERVISOR,
} from '../../dev/testing/rows';
import { advanceTime, startSyncedPhone } from '../../dev/testing/sync-helpers';
import { rowsFetched } from '../redux/reducers/cache';
import type { Changes, Submission } from '../types/rows';
import { DAY_MS, SECOND_MS, toIsoString } from '../utils/dates';
import { startNotifier } from './notifier';

function buildRejection(overrides: Partial<Submission> = {}) {
  return buildSubmission(buildTask(), {
    status: 'rejected',
    rejectReason: 'Mirrors are streaked',
    reviewedAt: toIsoString(Date.now()),
    ...overrides,
  });
}

async function startPhone(rows: Changes = {}) {
  const { phone, runtime, server } = await startSyncedPhone({ rows });
  const showNotification = jest.spyOn(
    phone.services.notifications,
    'showNotification',
  );
  startNotifier(phone.services, runtime);
  await advanceTime(SECOND_MS);

  return {
    phone,
    runtime,
    server,
    listShown: () =>
      showNotification.mock.calls.map(([notification]) => notification),
    async receiveRows(changes: Changes) {
      server.database.putRows(changes);
      phone.socket.emitEvent('sync:changed');
      await advanceTime(SECOND_MS);
    },
    async restart() {
      await runtime.stop();
      startNotifier(phone.services, await phone.startRuntime());
      await advanceTime(SECOND_MS);
    },
  };
}

test('shows a new announcement once, with a link to it', async () => {
  const { receiveRows, listShown } = await startPhone();
  const announcement = buildAnnouncement();

  await receiveRows({ announcements: [announcement] });
  await receiveRows({ announcements: [announcement] });

  expect(listShown()).toMatchObject([
    {
      title: announcement.title,
      link: `siteattest://announcements/${announcement.id}`,
    },
  ]);
});

test('shows a rejection with its reason and a link to the task', async () => {
  const { receiveRows, listShown } = await startPhone();
  const rejection = buildRejection();

  await receiveRows({ submissions: [rejection] });

  expect(listShown()).toMatchObject([
    {
      body: 'Mirrors are streaked',
      link: `siteattest://tasks/${rejection.taskId}`,
    },
  ]);
});

test.each([
  ['an approval', { status: 'approved' }],
  ["another member's rejection", { memberId: SUPERVISOR.id }],
] as const)('shows nothing for %s', async (_name, overrides) => {
  const { receiveRows, listShown } = await startPhone();

  await receiveRows({ submissions: [buildRejection(overrides)] });

  expect(listShown()).toEqual([]);
});

test('confirms delivery to the author', async () => {
  const { receiveRows, listShown } = await startPhone();

  await receiveRows({
    announcements: [buildAnnouncement({ authorId: STAFF.id })],
  });

  expect(listShown()).toMatchObject([{ title: 'Your announcement was sent' }]);
});

test('shows nothing for an announcement read on another phone', async () => {
  const { receiveRows, listShown } = await startPhone();
  const announcement = buildAnnouncement();

  await receiveRows({
    announcements: [announcement],
    announcementReads: [{ id: 'read', announcementId: announcement.id }],
  });

  expect(listShown()).toEqual([]);
});

test('shows nothing for the rows of the first pull or of a later snapshot', async () => {
  const { server, receiveRows, listShown } = await startPhone({
    announcements: [buildAnnouncement()],
    submissions: [buildRejection()],
  });

  server.removeFromScope(SITE.id);
  await receiveRows({});

  expect(listShown()).toEqual([]);
});

test('shows nothing for rows fetched from history', async () => {
  const { runtime, receiveRows, listShown } = await startPhone({
    announcements: [buildAnnouncement()],
  });
  const lastMonth = toIsoString(Date.now() - 30 * DAY_MS);

  runtime.store.dispatch(
    rowsFetched({
      announcements: [buildAnnouncement({ sentAt: lastMonth })],
      submissions: [buildRejection({ reviewedAt: lastMonth })],
    }),
  );
  await receiveRows({});

  expect(listShown()).toEqual([]);
});

test('does not repeat a notification after a restart', async () => {
  const { receiveRows, restart, listShown } = await startPhone();
  await receiveRows({ announcements: [buildAnnouncement()] });

  await restart();

  expect(listShown()).toHaveLength(1);
});

test('shows what arrived while closed, although the next pull is a snapshot', async () => {
  const { server, restart, listShown } = await startPhone();
  server.database.putRows({
    announcements: [buildAnnouncement()],
    submissions: [buildRejection()],
  });
  server.removeFromScope(SITE.id);

  await restart();

  expect(listShown().map(({ title }) => title)).toEqual([
    'New gate code',
    'Rejected: Level 2 washrooms',
  ]);
});

test('syncs on a push message that arrives without the socket', async () => {
  const { phone, runtime, server } = await startSyncedPhone();
  const push = createFakePush();
  startNotifier({ ...phone.services, push }, runtime);
  await advanceTime(SECOND_MS);
  await runtime.engine.syncNow();
  const announcement = buildAnnouncement();
  server.database.putRows({ announcements: [announcement] });

  push.deliverMessage({ topic: 'announcement:new', ids: [announcement.id] });
  await advanceTime(SECOND_MS);

  expect(phone.notifications.tray.getState().shown).toMatchObject([
    { title: announcement.title },
  ]);
});
