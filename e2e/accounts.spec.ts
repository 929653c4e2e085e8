import {
  expectTabs,
  getButton,
  getField,
  openSettingsRow,
  readCode,
  signIn,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { getAppLink, readMail } from './support/mail';
import { createEmail } from './support/member';
import type { Phone } from './support/phone';

const PASSWORD = 'a long new passphrase';
const STAFF_TABS = ['Tasks', 'Check-in', 'Announcements', 'Settings'];

async function createCompanyOnPhone(phone: Phone, email: string) {
  await getButton(phone, /Start a free 7-day trial/).click();
  await getField(phone, 'Your name').fill('Nora Quinn');
  await getField(phone, 'Company name').fill('Quinn Cleaning');
  await getField(phone, 'Email').fill(email);
  await getField(phone, 'Password').fill(PASSWORD);
  await getButton(phone, 'Create company').click();
}

async function requestSignInLink(phone: Phone, email: string) {
  await getField(phone, 'Email').fill(email);
  await getButton(phone, 'Email me a sign-in link').click();
}

async function signOut(phone: Phone) {
  await openSettingsRow(phone, 'Sign out');
  await getButton(phone, 'Sign out').last().click();
}

test('acceptance 01: a new company shows empty states and 7 trial days', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await createCompanyOnPhone(phone, createEmail('Nora'));

  await expect(phone.getByText(/^No tasks/)).toBeVisible();
  await phone.getByRole('tab', { name: 'Sites' }).click();
  await expect(getButton(phone, 'Add your first site')).toBeVisible();
  await openSettingsRow(phone, 'Subscription');
  await expect(
    phone.getByRole('heading', { name: '7 trial days left' }),
  ).toBeVisible();
});

test('the mailed code confirms the email after sign-up', async ({
  openPhone,
}) => {
  const email = createEmail('Nora');
  const phone = await openPhone();
  await createCompanyOnPhone(phone, email);

  await openSettingsRow(phone, 'Confirm your email');
  await getField(phone, 'Confirmation code').fill(await readCode(email));

  await expect(phone.getByText('Email confirmed')).toBeVisible();
  await expect(getButton(phone, 'Confirm your email')).toBeHidden();
});

test('a mailed link signs in and resets a forgotten password', async ({
  company: { staff },
  openPhone,
}) => {
  const phone = await openPhone();
  await requestSignInLink(phone, staff.email);

  await phone.openLink(await getAppLink(await readMail(staff.email)));
  await getField(phone, 'New password').fill(PASSWORD);
  await getButton(phone, 'Save password').click();
  await signOut(phone);
  await signIn(phone, staff.email, PASSWORD);

  await expectTabs(phone, STAFF_TABS);
});

test('a new user starts with a typed code and no password', async ({
  openPhone,
}) => {
  const email = createEmail('Nora');
  const phone = await openPhone();
  await requestSignInLink(phone, email);

  const code = await readCode(email);
  await getField(phone, 'Sign-in code').fill(code.toLowerCase());
  await getButton(phone, 'Create a company').click();
  await getField(phone, 'Your name').fill('Nora Quinn');
  await getField(phone, 'Company name').fill('Quinn Cleaning');
  await getButton(phone, 'Create company').click();

  await openSettingsRow(phone, 'Account');
  await expect(phone.getByText('You sign in with emailed links')).toBeVisible();
});

test('a former member signs in and rejoins with an invite code', async ({
  company: { owner, staff },
  openPhone,
}) => {
  await owner.api.post(`/members/${staff.id}/deactivate`, {});
  const invite = { emails: [staff.email], role: 'staff', siteIds: [] };
  await owner.api.post('/invites', invite);
  const phone = await openPhone();

  await signIn(phone, staff.email, staff.password);
  await expect(phone.getByText("isn't part of a company")).toBeVisible();
  await getButton(phone, 'I have an invite code').click();
  await getField(phone, 'Invite code').fill(await readCode(staff.email));
  await getField(phone, 'Your name').fill(staff.name);
  await getButton(phone, 'Join company').click();

  await expectTabs(phone, STAFF_TABS);
});

test('a changed name appears in Settings', async ({ company, openPhone }) => {
  const phone = await openPhone(company.staff);
  await openSettingsRow(phone, 'Account');

  await getButton(phone, /^Name/).click();
  await getField(phone, 'Your name').fill('Ana Núñez');
  await getButton(phone, 'Save').click();
  await getButton(phone, 'Back').click();

  await expect(phone.getByRole('heading', { name: 'Ana Núñez' })).toBeVisible();
});

test('a deleted account can no longer sign in', async ({
  company: { staff },
  openPhone,
}) => {
  const phone = await openPhone(staff);
  await openSettingsRow(phone, 'Account');

  await getButton(phone, /^Delete account/).click();
  await getField(phone, 'Current password').fill(staff.password);
  await getButton(phone, 'Delete account').click();
  await signIn(phone, staff.email, staff.password);

  await expect(phone.getByText("email and password don't match")).toBeVisible();
});

test('the Owner becomes a Manager by transferring the company', async ({
  company: { owner, manager },
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await openSettingsRow(phone, 'Account');

  await getButton(phone, /^Transfer ownership/).click();
  await getButton(phone, /^New Owner/).click();
  await phone.getByRole('radio', { name: manager.name }).click();
  await getField(phone, 'Current password').fill(owner.password);
  await getButton(phone, 'Transfer ownership').click();
  await expect(getButton(phone, /^Delete account/)).toBeVisible();
  await getButton(phone, 'Back').click();

  await expect(phone.getByText('Manager · Brightway Cleaning')).toBeVisible();
});

test('deleting the company signs its members out', async ({
  company,
  openPhone,
}) => {
  await company.addSubmission(await company.addTask());
  const staffPhone = await openPhone(company.staff);
  const phone = await openPhone(company.owner);
  await openSettingsRow(phone, 'Account');

  await getButton(phone, /^Delete company/).click();
  await phone.getByLabel("Type the company's name").fill('brightway cleaning');
  await getField(phone, 'Current password').fill(company.owner.password);
  await getButton(phone, 'Delete company').click();
  await expect(getButton(phone, 'Sign in')).toBeVisible();
  await staffPhone.reload();

  await expect(getButton(staffPhone, 'Sign in')).toBeVisible();
});
