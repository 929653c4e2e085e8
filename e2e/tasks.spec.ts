import { expect, test } from './support/fixtures';
import { openTask, takePhotos } from './support/task-steps';

test('acceptance 03: Submit is enabled only once the required photos are taken', async ({
  company,
  openPhone,
}) => {
  const task = await company.addTask({ photosRequired: 2 });
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  const submitButton = phone.getByRole('button', {
    name: 'Submit',
    exact: true,
  });

  await phone.getByRole('button', { name: 'Take photo 1' }).click();
  await expect(phone.getByText('Take 1 more photo to submit')).toBeVisible();
  await expect(submitButton).toBeDisabled();

  await phone.getByRole('button', { name: 'Take photo 2' }).click();
  await expect(submitButton).toBeEnabled();
});

test('acceptance 04: an offline submission reaches Review after a reload and a reconnect', async ({
  company,
  openPhone,
}) => {
  const task = await company.addTask({ photosRequired: 2 });
  const supervisorPhone = await openPhone(company.supervisor);
  await supervisorPhone.getByRole('tab', { name: 'Review' }).click();
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await phone.setAirplaneMode(true);

  await takePhotos(phone, 2);
  await phone.getByRole('button', { name: 'Submit', exact: true }).click();
  await expect(phone.getByText('Offline – 1 items waiting')).toBeVisible();
  await phone.reload();

  await expect(phone.getByRole('button', { name: task.title })).toContainText(
    'Submitted',
  );
  await expect(phone.getByText('Offline – 1 items waiting')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(
    supervisorPhone.getByRole('button', { name: /^Approve/ }),
  ).toBeVisible({ timeout: 60_000 });
  await expect(phone.getByRole('button', { name: /^Synced/ })).toBeVisible();
});

test("a draft's photo and note survive a reload", async ({
  company,
  openPhone,
}) => {
  const task = await company.addTask({ photosRequired: 2 });
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await phone.getByRole('textbox', { name: 'Note' }).fill('Tap 2 drips');
  await takePhotos(phone, 1);

  await phone.reload();
  await openTask(phone, task.title);

  await expect(
    phone.getByRole('img', { name: 'Photo 1 of 1' }).first(),
  ).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'Note' })).toHaveValue(
    'Tap 2 drips',
  );
});

test('a denied camera links to Settings', async ({ company, openPhone }) => {
  const task = await company.addTask();
  const phone = await openPhone(company.staff, {
    device: { isCameraDenied: true },
  });
  await openTask(phone, task.title);

  await phone.getByRole('button', { name: 'Open settings' }).click();

  await expect.poll(phone.getSettingsOpenCount).toBe(1);
});

test('discarding an unsent submission reopens its task', async ({
  company,
  openPhone,
}) => {
  const task = await company.addTask();
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await phone.setAirplaneMode(true);
  await takePhotos(phone, 1);
  await phone.getByRole('button', { name: 'Submit', exact: true }).click();

  await phone.getByRole('button', { name: '1 items waiting' }).click();
  await phone.getByRole('button', { name: `Discard ${task.title}` }).click();
  await phone.getByRole('button', { name: 'Discard', exact: true }).click();
  await phone.getByRole('button', { name: 'Back' }).click();

  await expect(phone.getByRole('button', { name: task.title })).toContainText(
    'Open',
  );
});
