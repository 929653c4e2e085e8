/** A company's first night, through the screens alone. */
import { getButton, getField, openSettingsRow } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getAppLink, readMail } from './support/mail';
import { createEmail } from './support/member';
import type { Phone } from './support/phone';
import { openTask, takePhotos } from './support/task-steps';

const PASSWORD = 'a long passphrase';
const TASK_TITLE = 'Lobby floor';

function openTab(phone: Phone, name: string) {
  return phone.getByRole('tab', { name }).click();
}

async function inviteAndJoin(
  ownerPhone: Phone,
  phone: Phone,
  name: string,
  role: string,
) {
  const email = createEmail(name);
  await openSettingsRow(ownerPhone, 'People');
  await getButton(ownerPhone, 'Invite people').click();
  await getField(ownerPhone, 'Emails').fill(email);
  await getButton(ownerPhone, /^Role/).click();
  await ownerPhone.getByRole('radio', { name: role }).click();
  await getButton(ownerPhone, 'Send invite').click();
  await getButton(ownerPhone, 'Done').click();
  await getButton(ownerPhone, 'Back').click();

  await phone.openLink(await getAppLink(await readMail(email)));
  await getField(phone, 'Your name').fill(name);
  await getField(phone, 'Password').fill(PASSWORD);
  await getButton(phone, 'Join company').click();
  await expect(phone.getByText(/^Synced/)).toBeVisible();
}

async function submitTwoPhotos(phone: Phone) {
  await openTask(phone, TASK_TITLE);
  await takePhotos(phone, 2);
  await getButton(phone, 'Submit').click();
}

test('a new company gets from sign-up to an exported report', async ({
  openPhone,
}) => {
  test.slow();
  const [owner, cleaner, supervisor] = [
    await openPhone(),
    await openPhone(),
    await openPhone(),
  ];
  const taskCard = cleaner.getByRole('button', { name: TASK_TITLE });

  await test.step('the Owner signs up and adds a site', async () => {
    await getButton(owner, /Start a free 7-day trial/).click();
    await getField(owner, 'Your name').fill('Nora Quinn');
    await getField(owner, 'Company name').fill('Quinn Cleaning');
    await getField(owner, 'Email').fill(createEmail('Nora'));
    await getField(owner, 'Password').fill(PASSWORD);
    await getButton(owner, 'Create company').click();
    await getButton(owner, /^Add a site/).click();
    await getField(owner, 'Name').fill('Harbor Point');
    await getButton(owner, 'Use my location').click();
    await expect(getField(owner, 'Pin')).toHaveValue(/^40\.70/);
    await getButton(owner, 'Save site').click();
  });

  await test.step('a cleaner and a supervisor join', async () => {
    await inviteAndJoin(owner, cleaner, 'Ben Okafor', 'Staff');
    await inviteAndJoin(owner, supervisor, 'Dana Kowalski', 'Supervisor');
  });

  await test.step('the Owner assigns a task', async () => {
    await openTab(owner, 'Tasks');
    await getButton(owner, 'New task').click();
    await getField(owner, 'Title').fill(TASK_TITLE);
    await getButton(owner, /^Assignee/).click();
    await owner.getByRole('radio', { name: 'Ben Okafor' }).click();
    await getButton(owner, 'Increase Photos required').click();
    await getButton(owner, 'Create task').click();
    await expect(taskCard).toContainText('2 photos');
  });

  await test.step('the cleaner works in airplane mode, reloads and reconnects', async () => {
    await cleaner.setAirplaneMode(true);
    await openTab(cleaner, 'Check-in');
    await getButton(cleaner, 'Check in').click();
    await openTab(cleaner, 'Tasks');
    await submitTwoPhotos(cleaner);
    await expect(taskCard).toContainText('Waiting to send');
    await cleaner.reload();
    await expect(cleaner.getByText('Offline – 2 items waiting')).toBeVisible();
    await cleaner.setAirplaneMode(false);
  });

  await test.step('the Supervisor sees the photos and rejects', async () => {
    await openTab(supervisor, 'Review');
    await getButton(
      supervisor,
      new RegExp(`${TASK_TITLE}.*Ben Okafor`),
    ).click();
    await expect(
      supervisor.getByText('Checked in', { exact: true }),
    ).toBeVisible();
    await expect(
      supervisor.getByRole('img', { name: /Photo 1 of 2$/ }).first(),
    ).toBeVisible();
    await getButton(supervisor, 'Reject').click();
    await getField(supervisor, 'Reason').fill('The corners are dusty');
    await getButton(supervisor, 'Reject and send back').click();
    await expect(taskCard).toContainText('The corners are dusty');
  });

  await test.step('the cleaner redoes it, and the Owner approves', async () => {
    await submitTwoPhotos(cleaner);
    await openTab(owner, 'Review');
    await getButton(owner, `Approve ${TASK_TITLE}`).click();
    await expect(taskCard).toContainText('Approved');
  });

  await test.step('the Owner exports the month', async () => {
    await openTab(owner, 'Reports');
    await getButton(owner, 'Export CSV').click();
    await getButton(owner, /^Summary/).click();
    expect((await owner.waitForSharedFile()).content.toString()).toContain(
      ',50%,',
    );
  });
});
