import type { Route } from '@playwright/test';
import { capture, expect, test } from '../support/screenshots';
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
});

test('task list while the first pull loads, and after it fails', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.staff, {
    device: { isAirplaneMode: true },
  });
  const pendingRoute = new Promise<Route>(
    resolve => void phone.route('**/sync/pull*', resolve),
  );
  await phone.setAirplaneMode(false);
  await capture(phone, 'tasks-loading');

  await (
    await pendingRoute
  ).fulfill({ status: 429, headers: { 'access-control-allow-origin': '*' } });
  await capture(phone, 'tasks-error');
});

test('submitting offline', async ({ company, openPhone, t }) => {
  const task = await company.addTask({ photosRequired: 2 });
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await phone.setAirplaneMode(true);
  await takePhotos(phone, 1, t);
  await capture(phone, 'tasks-detail-draft');

  await phone
    .getByRole('button', { name: t('tasks.proof.takePhoto', { position: 2 }) })
    .click();
  await phone
    .getByRole('button', { name: t('tasks.proof.submit'), exact: true })
    .click();
  await capture(phone, 'tasks-today-offline');

  await openTask(phone, task.title);
  await capture(phone, 'tasks-detail-submitted');
  await phone
    .getByRole('button', {
      name: t('common.photoPosition', { position: 1, total: 2 }),
    })
    .click();
  await capture(phone, 'tasks-photo-viewer');
  await phone.getByRole('button', { name: t('common.close') }).click();
  await phone.getByRole('button', { name: t('common.back') }).click();

  await phone
    .getByRole('button', { name: t('sync.offlineWaiting', { count: 1 }) })
    .click();
  await capture(phone, 'sync-waiting');
  await phone
    .getByRole('button', {
      name: t('sync.discard.label', { subject: task.title }),
    })
    .click();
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
  await newPhone
    .getByRole('button', { name: t('tasks.proof.takePhoto', { position: 1 }) })
    .click();
  await capture(newPhone, 'tasks-camera-primer');
});

test('sync states', async ({ company, openPhone, t }) => {
  const task = await company.addTask();
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await phone.route('**/photos', route =>
    route.fulfill({
      status: 422,
      json: { code: 'invalid_photo' },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await takePhotos(phone, 1, t);
  await phone
    .getByRole('button', { name: t('tasks.proof.submit'), exact: true })
    .click();
  await capture(phone, 'tasks-today-not-sent');

  await phone
    .getByRole('button', { name: t('sync.stopped', { count: 1 }) })
    .click();
  await capture(phone, 'sync-refused');

  await phone.unroute('**/photos');
  await phone.getByRole('button', { name: t('common.retry') }).click();
  await expect(phone.getByText(t('sync.empty.title'))).toBeVisible();
  await capture(phone, 'sync-empty');
});
