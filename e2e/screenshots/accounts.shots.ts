import type { TFunction } from 'i18next';
import { getButton, getField, readCode } from '../support/accounts';
import { setSubscriptionStatus } from '../support/billing';
import { createCompany } from '../support/company';
import { getAppLink, readMail } from '../support/mail';
import { createEmail } from '../support/member';
import type { Phone } from '../support/phone';
import { capture, captureQueryStates, test } from '../support/screenshots';
import { openTab } from '../support/steps';

/** Taps the button whose name starts with `label`. */
function tapButton(phone: Phone, label: string) {
  return getButton(phone, new RegExp(`^${label}`))
    .last()
    .click();
}

async function openSettings(phone: Phone, t: TFunction) {
  await openTab(phone, t('navigation.tabs.settings'));
}

test('sign-in and sign-up', async ({ openPhone, t }) => {
  const email = createEmail('Nora');
  const phone = await openPhone();
  await capture(phone, 'auth-sign-in');
  await getField(phone, t('auth.fields.email')).fill(email);
  await getField(phone, t('auth.fields.password')).fill('wrong password');
  await getButton(phone, t('auth.signIn.submit')).click();
  await capture(phone, 'auth-sign-in-error');
  await tapButton(phone, t('auth.signIn.sendLink'));
  await getField(phone, t('auth.signInCode.label')).fill('ACDEFHJK');
  await capture(phone, 'auth-code-error');
  await getField(phone, t('auth.signInCode.label')).fill(await readCode(email));
  await capture(phone, 'auth-company-choice');
  await tapButton(phone, t('common.back'));
  await phone.getByText(t('auth.signIn.startTrial')).click();
  await capture(phone, 'auth-sign-up');
  await tapButton(phone, t('auth.signUp.createSubmit'));
  await capture(phone, 'auth-sign-up-errors');
});

test('joining by invite', async ({ company, openPhone, t }) => {
  const email = createEmail('Ben');
  const invite = { emails: [email], role: 'staff', siteIds: [] };
  await company.owner.api.post('/invites', invite);
  const mail = await readMail(email);
  const phone = await openPhone();
  await tapButton(phone, t('auth.signIn.haveInvite'));
  await capture(phone, 'auth-invite-code');
  await phone.openLink(await getAppLink(mail));
  await capture(phone, 'auth-join');
  await getField(phone, t('auth.fields.name')).fill('Ben Okafor');
  await getField(phone, t('auth.fields.password')).fill('a long passphrase');
  await tapButton(phone, t('auth.signUp.joinSubmit'));
  await openSettings(phone, t);
  await capture(phone, 'settings-staff-unconfirmed');
  await tapButton(phone, t('settings.verifyEmail.title'));
  await capture(phone, 'settings-verify-email');
  await phone.openLink(await getAppLink(mail));
  await capture(phone, 'auth-ignored-link');
  await phone.goto(/http\S+/.exec(mail.text)![0]);
  await capture(phone, 'auth-handover-page');
  await phone.goto('about:blank');
  await phone.setContent(mail.html!.replace('<html', '<html lang="en"'));
  await capture(phone, 'auth-invite-mail');
});

test('settings and account', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('owner');
  await openSettings(phone, t);
  await capture(phone, 'settings-owner');
  await tapButton(phone, t('settings.appearance.title'));
  await capture(phone, 'settings-appearance');
  await phone.keyboard.press('Escape');
  await tapButton(phone, t('settings.signOut.action'));
  await capture(phone, 'settings-sign-out');
  await tapButton(phone, t('common.cancel'));
  await tapButton(phone, t('settings.account.title'));
  await capture(phone, 'settings-account');
  const screens = {
    password: t('auth.fields.password'),
    transfer: t('settings.transfer.title'),
    'delete-company': t('settings.delete.title.company'),
  };
  for (const [name, label] of Object.entries(screens)) {
    await tapButton(phone, label);
    await capture(phone, `settings-${name}`);
    await tapButton(phone, t('common.back'));
  }
  await tapButton(phone, t('settings.account.name'));
  await capture(phone, 'settings-name');
});

test('people', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('owner');
  await openSettings(phone, t);
  await tapButton(phone, t('people.title'));
  await capture(phone, 'people-list');
  await phone.getByLabel(t('people.search')).fill('nobody');
  await capture(phone, 'people-no-matches');
  await phone.getByLabel(t('people.search')).fill('ana ruiz');
  await getButton(phone, /Ana Ruiz/).click();
  await capture(phone, 'people-member');
  await tapButton(phone, t('people.handover.action.deactivate'));
  await capture(phone, 'people-deactivate');
  await phone.keyboard.press('Escape');
  await phone.setAirplaneMode(true);
  await capture(phone, 'people-member-offline');
  await tapButton(phone, t('people.role'));
  await capture(phone, 'people-role');
});

test('invites', async ({ openPhone, t }) => {
  const { owner, staff } = await createCompany({ seatLimit: 6 });
  const emails = [createEmail('Ben'), createEmail('Lucia'), staff.email];
  const phone = await openPhone(owner);
  async function sendInvites(text: string, count: number) {
    await getField(phone, t('people.invite.emails')).fill(text);
    await tapButton(phone, t('people.invite.submit', { count }));
  }
  await openSettings(phone, t);
  await tapButton(phone, t('people.title'));
  await tapButton(phone, t('people.invite.title'));
  await capture(phone, 'people-invite');
  await sendInvites([...emails, createEmail('Omar')].join(', '), 4);
  await capture(phone, 'people-invite-seat-limit');
  await sendInvites(emails.join(', '), 3);
  await capture(phone, 'people-invite-sent');
  await tapButton(phone, t('common.done'));
  await capture(phone, 'people-pending');
  await tapButton(phone, emails[0]!);
  await capture(phone, 'people-pending-sheet');
  await tapButton(phone, t('auth.code.resend'));
  await capture(phone, 'people-reissued');
});

test('restricted states', async ({ company, openPhone, t }) => {
  const { owner, manager, staff } = company;
  const site = await company.addSite({ name: 'Northgate Clinic' });
  const sharedMember = await company.addMember(
    'María de los Ángeles Fernández-Villanueva',
    'staff',
    [company.site.id, site.id],
  );
  await owner.api.post(`/members/${staff.id}/deactivate`, {});
  const phone = await openPhone(manager);
  async function captureMember(name: string, fileName: string) {
    await phone.getByLabel(t('people.search')).fill(name);
    await getButton(phone, new RegExp(name)).click();
    await capture(phone, fileName);
    await tapButton(phone, t('common.back'));
  }
  await openSettings(phone, t);
  await tapButton(phone, t('people.title'));
  await captureMember(sharedMember.name, 'people-member-restricted');
  await captureMember(staff.name, 'people-member-deactivated');
  await tapButton(phone, t('common.back'));
  await tapButton(phone, t('settings.account.title'));
  await tapButton(phone, t('settings.delete.title.account'));
  await capture(phone, 'settings-delete-account');
  await phone.setAirplaneMode(true);
  await phone.reload();
  await openSettings(phone, t);
  await tapButton(phone, t('settings.account.title'));
  await capture(phone, 'settings-account-offline');
});

test('sign-in offline', async ({ openPhone, t }) => {
  const phone = await openPhone(undefined, {
    device: { isAirplaneMode: true },
  });
  await getField(phone, t('auth.fields.email')).fill('ana@example.com');
  await tapButton(phone, t('auth.signIn.sendLink'));
  await capture(phone, 'auth-sign-in-offline');
});

test('people and account without an answer', async ({
  company,
  openPhone,
  t,
}) => {
  const phone = await openPhone(company.manager);
  await captureQueryStates(
    phone,
    'settings-account',
    '**/account',
    async () => {
      await openSettings(phone, t);
      await tapButton(phone, t('settings.account.title'));
    },
  );
  await tapButton(phone, t('common.back'));
  await captureQueryStates(phone, 'people', '**/people', () =>
    tapButton(phone, t('people.title')),
  );
  await phone.setAirplaneMode(true);
  await capture(phone, 'people-offline');
});

test('people while read-only', async ({ company, openPhone, t }) => {
  await setSubscriptionStatus(company, 'expired');
  const phone = await openPhone(company.manager);
  await openSettings(phone, t);
  await tapButton(phone, t('people.title'));
  await capture(phone, 'people-read-only');
  await getButton(phone, /Dana Kowalski/).click();
  await capture(phone, 'people-member-read-only');
});
