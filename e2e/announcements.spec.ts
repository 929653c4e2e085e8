import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const ANNOUNCEMENT = { title: 'New gate code', body: 'Ask at reception.' };

function openFeed(phone: Phone) {
  return phone.getByRole('tab', { name: /^Announcements/ }).click();
}

async function sendAnnouncement(phone: Phone) {
  await openFeed(phone);
  await phone.getByRole('button', { name: 'New announcement' }).click();
  await phone.getByRole('textbox', { name: 'Title' }).fill(ANNOUNCEMENT.title);
  await phone.getByRole('textbox', { name: 'Message' }).fill(ANNOUNCEMENT.body);
  await phone.getByRole('button', { name: 'Send to everyone' }).click();
}

function getCard(phone: Phone, title = ANNOUNCEMENT.title) {
  return phone.getByRole('button', { name: title });
}

test('acceptance 09: an announcement reaches both members, and Staff cannot compose', async ({
  company,
  openPhone,
}) => {
  const staffPhone = await openPhone(company.staff);
  const supervisorPhone = await openPhone(company.supervisor);
  const ownerPhone = await openPhone(company.owner);

  await sendAnnouncement(ownerPhone);

  for (const phone of [staffPhone, supervisorPhone, ownerPhone]) {
    await phone.waitForNotification(ANNOUNCEMENT.title);
    await openFeed(phone);
    await expect(getCard(phone)).toBeVisible();
    expect(await phone.listNotifications()).toHaveLength(1);
  }
  await expect(
    staffPhone.getByRole('button', { name: 'New announcement' }),
  ).toHaveCount(0);
});

test('an announcement composed offline is delivered after a reload and a reconnection', async ({
  company,
  openPhone,
}) => {
  const staffPhone = await openPhone(company.staff);
  const managerPhone = await openPhone(company.manager);
  await managerPhone.setAirplaneMode(true);
  await sendAnnouncement(managerPhone);
  await expect(getCard(managerPhone)).toContainText('Waiting to send');

  await managerPhone.reload();
  await expect(managerPhone.getByText('1 items waiting')).toBeVisible();
  await managerPhone.setAirplaneMode(false);

  await staffPhone.waitForNotification(ANNOUNCEMENT.title);
});

test('opening the notification counts as a read for the Manager', async ({
  company,
  openPhone,
}) => {
  const staffPhone = await openPhone(company.staff);
  const id = await company.manager.pushOperation(
    'announcement',
    'create',
    ANNOUNCEMENT,
  );

  await staffPhone.tapNotification(ANNOUNCEMENT.title);

  await expect(staffPhone.getByText(ANNOUNCEMENT.body)).toBeVisible();
  await expect
    .poll(
      async () =>
        (await company.manager.api.get(`/announcements/${id}/reads`)).data
          .readBy,
    )
    .toEqual([company.staff.id]);
  const managerPhone = await openPhone(company.manager);
  await openFeed(managerPhone);
  await managerPhone.getByText('Read by 1 of 3').click();
  await expect(managerPhone.getByText(company.supervisor.name)).toBeVisible();
  await expect(managerPhone.getByText(company.staff.name)).toBeHidden();
});

test('the notification of a rejection opens the task', async ({
  company,
  openPhone,
}) => {
  const submissionId = await company.addSubmission(await company.addTask());
  const phone = await openPhone(company.staff);
  await company.reviewSubmission(submissionId, {
    status: 'rejected',
    rejectReason: 'Mirrors are streaked',
  });

  await phone.tapNotification('Mirrors are streaked');

  await expect(
    phone.getByRole('button', { name: 'Take photo 1' }),
  ).toBeVisible();
});

test('scrolling loads announcements older than the snapshot', async ({
  company,
  openPhone,
}) => {
  for (let index = 1; index <= 33; index += 1) {
    await company.owner.pushOperation('announcement', 'create', {
      title: `Notice ${index}.`,
      body: 'Text',
    });
  }
  const phone = await openPhone(company.staff);
  await openFeed(phone);
  await getCard(phone, 'Notice 33.').hover();

  await expect(async () => {
    await phone.mouse.wheel(0, 2000);
    await expect(getCard(phone, 'Notice 1.')).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await phone.listNotifications()).toEqual([]);
});
