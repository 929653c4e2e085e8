import { capture, expect, test } from '../support/screenshots';
import {
  holdRequests,
  pressButton,
  pressExactButton,
  refuseRoute,
} from '../support/steps';
import { openTask, takePhotos } from '../support/task-steps';

test('a refused submission', async ({ company, openPhone, t }) => {
  const task = await company.addTask();
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await phone.route('**/photos', route =>
    refuseRoute(route, 422, 'invalid_photo'),
  );
  await takePhotos(phone, 1, t);
  await pressExactButton(phone, t('tasks.proof.submit'));
  await capture(phone, 'tasks-today-not-sent');
  await openTask(phone, task.title);
  await capture(phone, 'tasks-detail-not-sent');
  await pressButton(phone, t('tasks.stopped.action'));
  await capture(phone, 'sync-refused');
  await phone.unroute('**/photos');
  await pressExactButton(phone, t('common.retry'));
  await expect(phone.getByText(t('sync.empty.title'))).toBeVisible();
  await capture(phone, 'sync-empty');
});

test('a draft', async ({ company, openPhone, t }) => {
  const task = await company.addTask({ photosRequired: 2 });
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await takePhotos(phone, 1, t);
  await pressButton(phone, t('common.back'));
  await pressButton(phone, t('sync.synced', { time: '' }));
  await capture(phone, 'sync-draft');
});

test('a deactivated member with unsent work', async ({
  company,
  openPhone,
  t,
}) => {
  const task = await company.addTask();
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await takePhotos(phone, 1, t);
  await phone.setAirplaneMode(true);
  await pressExactButton(phone, t('tasks.proof.submit'));
  await expect(
    phone.getByText(t('sync.offlineWaiting', { count: 1 })),
  ).toBeVisible();
  await company.owner.api.post(`/members/${company.staff.id}/deactivate`, {});
  await holdRequests(phone, '**/photos');
  await phone.setAirplaneMode(false);
  await expect(phone.getByText(t('sync.deactivated.title'))).toBeVisible();
  await expect(phone.getByText(t('tasks.proof.savedOffline'))).toBeHidden();
  await capture(phone, 'sync-deactivated');
});

test('a deactivated member with a finished draft', async ({
  company,
  openPhone,
  t,
}) => {
  const task = await company.addTask();
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await takePhotos(phone, 1, t);
  await company.owner.api.post(`/members/${company.staff.id}/deactivate`, {});
  await expect(phone.getByText(t('sync.deactivated.title'))).toBeVisible();
  await capture(phone, 'sync-deactivated-draft');
});

test('a queue that cannot be read at start-up', async ({
  company,
  openPhone,
  t,
}) => {
  const phone = await openPhone(company.staff);
  await phone.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = function (range: IDBKeyRange) {
      if (range.lower.endsWith('/queue/')) {
        throw new Error('The queue directory is unreadable');
      }
      return getAllKeys.call(this, range);
    };
    // The app reports this error, which would otherwise fail the test.
    console.error = () => undefined;
  });
  await phone.reload();
  await expect(phone.getByText(t('sync.queueUnreadable'))).toBeVisible();
  await capture(phone, 'sync-start-up-error');
});
