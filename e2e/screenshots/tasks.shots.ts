import { randomUUID } from 'node:crypto';
import { getTimeAgo } from '../attendance-data';
import { setSubscriptionStatus } from '../support/billing';
import { capture, expect, test } from '../support/screenshots';
import {
  holdRequests,
  openTab,
  pressButton,
  pressExactButton,
} from '../support/steps';
import { openTask, takePhotos } from '../support/task-steps';

test('task list of each role', async ({ openDemoPhone }) => {
  await capture(await openDemoPhone('staff'), 'tasks-today');
  await capture(await openDemoPhone('manager'), 'tasks-team');
});

test('task list states', async ({ company, openPhone, t }) => {
  await capture(await openPhone(company.staff), 'tasks-empty');
  await capture(
    await openPhone(company.staff, { device: { isAirplaneMode: true } }),
    'tasks-first-sync-offline',
  );

  const phone = await openPhone(company.manager);
  await expect(phone.getByText(t('tasks.list.emptyToday'))).toBeVisible();
  await capture(phone, 'tasks-team-empty');
  await phone.setAirplaneMode(true);
  const previousDayButton = phone
    .getByRole('button', { name: /^\d+ \p{L}{3}$/u })
    .first();
  await previousDayButton.click();
  await previousDayButton.click();
  await capture(phone, 'tasks-team-day-offline');
});

test('task list while the first pull loads, and after it fails', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.staff, {
    device: { isAirplaneMode: true },
  });
  const { failRequests } = await holdRequests(phone, '**/sync/pull*');
  await phone.setAirplaneMode(false);
  await capture(phone, 'tasks-loading');

  await failRequests();
  await capture(phone, 'tasks-error');
});

test('submitting offline', async ({ company, openPhone, t }) => {
  const task = await company.addTask({ photosRequired: 2 });
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await phone.setAirplaneMode(true);
  await takePhotos(phone, 1, t);
  await capture(phone, 'tasks-detail-draft');

  await pressButton(phone, t('tasks.proof.takePhoto', { position: 2 }));
  await pressExactButton(phone, t('tasks.proof.submit'));
  await capture(phone, 'tasks-today-offline');

  await openTask(phone, task.title);
  await capture(phone, 'tasks-detail-submitted');
  await pressButton(
    phone,
    t('common.photoPosition', { position: 1, total: 2 }),
  );
  await capture(phone, 'tasks-photo-viewer');
  await pressButton(phone, t('common.close'));
  await pressButton(phone, t('common.back'));

  await pressButton(phone, t('sync.offlineWaiting', { count: 1 }));
  await capture(phone, 'sync-waiting');
  await pressButton(phone, t('sync.discard.label', { subject: task.title }));
  await capture(phone, 'sync-discard');
});

test('a rejected task', async ({ company, openPhone }) => {
  const task = await company.addTask();
  const submissionId = await company.addSubmission(task);
  await company.reviewSubmission(submissionId, {
    status: 'rejected',
    rejectReason: 'The mirrors are still streaked.',
  });
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await capture(phone, 'tasks-detail-rejected');
});

test('permission states', async ({ company, openPhone, t }) => {
  const task = await company.addTask();
  const deniedPhone = await openPhone(company.staff, {
    device: { isCameraDenied: true, position: 'denied' },
  });
  await openTask(deniedPhone, task.title);
  await capture(deniedPhone, 'tasks-camera-denied');

  const newPhone = await openPhone(company.staff, {
    device: { unrequestedPermissions: ['camera', 'location'] },
  });
  await openTask(newPhone, task.title);
  await pressButton(newPhone, t('tasks.proof.takePhoto', { position: 1 }));
  await capture(newPhone, 'tasks-camera-primer');
});

test('a draft on a read-only company, and a missing task', async ({
  company,
  openPhone,
  t,
}) => {
  const task = await company.addTask({ photosRequired: 2 });
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await takePhotos(phone, 1, t);
  await setSubscriptionStatus(company, 'expired');
  await expect(phone.getByText(t('tasks.savedDraft.title'))).toBeVisible();
  await capture(phone, 'tasks-detail-read-only');
  await pressButton(phone, t('common.back'));
  await capture(phone, 'tasks-today-read-only');
  await phone.openLink(`siteattest://tasks/${randomUUID()}`);
  await capture(phone, 'tasks-detail-not-found');
});

test('long names', async ({ company, openPhone, t }) => {
  const site = await company.addSite({
    name: 'St. Bartholomew Regional Medical Center, East Outpatient Wing',
    addressText:
      '12400 North Commonwealth Boulevard, Building C, Loading Dock 4',
    memberIds: [company.manager.id],
  });
  const member = await company.addMember(
    'María de los Ángeles Fernández-Villalobos',
    'staff',
    [site.id],
  );
  const assignment = { siteId: site.id, assigneeId: member.id };
  const task = await company.addTask({
    ...assignment,
    title:
      'Disinfect every examination room and the waiting area on the third floor',
  });
  await company.addTask({
    ...assignment,
    title: 'Shampoo the lobby carpet',
    dueAt: getTimeAgo(72).toISOString(),
  });
  const phone = await openPhone(member);
  await capture(phone, 'tasks-long-names');
  await openTask(phone, task.title);
  await capture(phone, 'tasks-detail-long-names');
  await pressButton(phone, t('common.back'));
  await openTab(phone, t('navigation.tabs.checkIn'));
  await pressExactButton(phone, t('checkIn.checkIn'));
  await capture(phone, 'check-in-long-names');
  const managerPhone = await openPhone(company.manager);
  await openTab(managerPhone, t('navigation.tabs.sites'));
  await capture(managerPhone, 'sites-long-names');
  await pressButton(managerPhone, site.addressText);
  await managerPhone
    .getByText(t('sites.detail.addTask'))
    .scrollIntoViewIfNeeded();
  await capture(managerPhone, 'sites-detail-long-names');
});

test('the Earlier section', async ({ company, openPhone, t }) => {
  await company.owner.pushOperation('taskSeries', 'create', {
    siteId: company.site.id,
    memberId: company.staff.id,
    title: 'Lobby',
    instructions: '',
    photosRequired: 1,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startsOn: getTimeAgo(24).toISOString().slice(0, 10),
    dueTime: '22:00',
  });
  const phone = await openPhone(company.staff);
  await phone.clock.setFixedTime(getTimeAgo(-72));
  await expect(phone.getByText(t('tasks.list.earlier'))).toBeVisible();
  await capture(phone, 'tasks-earlier');
});
