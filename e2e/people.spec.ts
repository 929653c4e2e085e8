import {
  expectTabs,
  getButton,
  getField,
  openSettingsRow,
  readCode,
} from './support/accounts';
import { createCompany } from './support/company';
import { expect, test } from './support/fixtures';
import { getAppLink, readMail } from './support/mail';
import { createEmail, type TestMember } from './support/member';
import type { Phone } from './support/phone';
import { openTask, takePhotos } from './support/task-steps';

const STAFF_TABS = ['Tasks', 'Check-in', 'Announcements', 'Settings'];

async function sendInvites(phone: Phone, text: string) {
  await openSettingsRow(phone, 'People');
  await getButton(phone, 'Invite people').click();
  await getField(phone, 'Emails').fill(text);
  await getButton(phone, /^Send/).click();
}

async function completeSignUp(phone: Phone) {
  await getField(phone, 'Your name').fill('Ben Okafor');
  await getField(phone, 'Password').fill('a long passphrase');
  await getButton(phone, 'Join company').click();
}

async function openMember(phone: Phone, member: TestMember) {
  await openSettingsRow(phone, 'People');
  await getButton(phone, new RegExp(member.name)).click();
}

test('acceptance 02: an invited cleaner signs up and sees only the Staff tabs', async ({
  company,
  openPhone,
}) => {
  const email = createEmail('Ben');
  await sendInvites(await openPhone(company.owner), email);
  const phone = await openPhone();

  await getButton(phone, 'I have an invite code').click();
  await getField(phone, 'Invite code').fill(await readCode(email));
  await completeSignUp(phone);

  await expectTabs(phone, STAFF_TABS);
});

test('acceptance 12: an invite past the seat limit is blocked', async ({
  openPhone,
}) => {
  const { owner } = await createCompany({ seatLimit: 4 });
  const phone = await openPhone(owner);

  await sendInvites(phone, createEmail('Ben'));

  await expect(phone.getByText('Seat limit reached')).toBeVisible();
  expect((await owner.api.get('/people')).data.invites).toEqual([]);
});

test('a member who joins by link replaces their invite in an open People list', async ({
  company,
  openPhone,
}) => {
  const email = createEmail('Ben');
  const ownerPhone = await openPhone(company.owner);
  await sendInvites(ownerPhone, email);
  await getButton(ownerPhone, 'Done').click();
  await expect(getButton(ownerPhone, new RegExp(email))).toBeVisible();
  const phone = await openPhone();

  await phone.openLink(await getAppLink(await readMail(email)));
  await completeSignUp(phone);

  await expect(getButton(ownerPhone, /Ben Okafor/)).toBeVisible();
  await expect(getButton(ownerPhone, new RegExp(email))).toBeHidden();
});

test('a pasted list gives each person a code to share', async ({
  company,
  openPhone,
}) => {
  const [ben, lucia] = [createEmail('Ben'), createEmail('Lucia')];
  const phone = await openPhone(company.manager);

  await sendInvites(phone, `Ben <${ben}>;\nLucía <${lucia.toUpperCase()}>`);
  await getButton(phone, `Share the code for ${lucia}`).click();

  await expect(phone.getByText('2 invites sent')).toBeVisible();
  expect(await phone.waitForSharedText()).toContain(await readCode(lucia));
});

test('revoking an invite frees its seat', async ({ company, openPhone }) => {
  const email = createEmail('Ben');
  const phone = await openPhone(company.owner);
  await sendInvites(phone, email);
  await getButton(phone, 'Done').click();

  await getButton(phone, new RegExp(email)).click();
  await getButton(phone, 'Revoke invite').click();

  await expect(
    phone.getByRole('progressbar', { name: '4 of 30 seats used' }),
  ).toBeVisible();
});

test('a role change reaches the tabs of an open phone', async ({
  company,
  openPhone,
}) => {
  const staffPhone = await openPhone(company.staff);
  const phone = await openPhone(company.manager);
  await openMember(phone, company.staff);

  await getButton(phone, /^Role/).click();
  await phone.getByRole('radio', { name: 'Supervisor' }).click();

  await expectTabs(staffPhone, STAFF_TABS.toSpliced(1, 0, 'Review'));
});

test('a site added to a member is saved when its sheet closes', async ({
  company,
  openPhone,
}) => {
  await company.addSite({ name: 'Northgate Clinic' });
  const phone = await openPhone(company.owner);
  await openMember(phone, company.staff);

  await getButton(phone, /^Sites/).click();
  await phone.getByRole('checkbox', { name: 'Northgate Clinic' }).click();
  await getButton(phone, 'Done').click();

  await expect(getButton(phone, /^Sites.*Northgate Clinic/)).toBeVisible();
});

test('deactivation ends access at once and hands tasks to a successor', async ({
  company,
  openPhone,
}) => {
  const task = await company.addTask();
  const staffPhone = await openPhone(company.staff);
  const phone = await openPhone(company.manager);
  await openMember(phone, company.staff);

  await getButton(phone, 'Deactivate').click();
  await getButton(phone, /^Give their work to/).click();
  await phone.getByRole('radio', { name: company.supervisor.name }).click();
  await getButton(phone, 'Deactivate').last().click();

  await expect(staffPhone.getByText('Your access has ended')).toBeVisible();
  expect((await company.owner.pullRows()).tasks).toMatchObject([
    { id: task.id, assigneeId: company.supervisor.id },
  ]);
});

test('a deactivated member submits the photos that they had already taken', async ({
  company,
  openPhone,
}) => {
  const task = await company.addTask();
  const supervisorPhone = await openPhone(company.supervisor);
  await supervisorPhone.getByRole('tab', { name: 'Review' }).click();
  const phone = await openPhone(company.staff);
  await openTask(phone, task.title);
  await takePhotos(phone, 1);
  await company.owner.api.post(`/members/${company.staff.id}/deactivate`, {});
  await expect(phone.getByText('Your access has ended')).toBeVisible();

  await getButton(phone, 'Submit').click();

  await expect(getButton(supervisorPhone, /^Approve/)).toBeVisible();
  await expect(phone.getByText(task.title)).toBeHidden();
});
