import {
  createNewOwner,
  runOperatorCommand,
  setSubscriptionStatus,
} from './support/billing';
import { expect, test } from './support/fixtures';
import { readMail } from './support/mail';
import type { Phone } from './support/phone';

const INVOICE_BILLING = { device: { isInvoiceBilling: true } };
const WEEK_MS = 7 * 24 * 3_600_000;

async function purchasePlan(phone: Phone, planName: string) {
  await phone.getByRole('radio', { name: new RegExp(`^${planName}`) }).click();
  await phone.getByRole('button', { name: `Upgrade to ${planName}` }).click();
  await phone.getByRole('button', { name: 'Place order' }).click();
}

async function openSubscription(phone: Phone) {
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await phone.getByRole('button', { name: /^Subscription/ }).click();
}

test('acceptance 11: after the trial the app is read-only for Staff, and Submit is hidden', async ({
  company,
  openPhone,
}) => {
  const task = await company.addTask();
  await setSubscriptionStatus(company, 'expired');

  const phone = await openPhone(company.staff);
  await expect(phone.getByText(/The app is read-only/)).toBeVisible();
  await phone.getByText(task.title).click();

  await expect(phone.getByText(task.instructions)).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Submit' })).toHaveCount(0);
  await expect(phone.getByRole('button', { name: /Take photo/ })).toHaveCount(
    0,
  );
});

test('the trial ends on time on a phone that is offline', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.staff);
  await phone.setAirplaneMode(true);

  await phone.clock.setFixedTime(Date.now() + WEEK_MS);

  await expect(phone.getByText(/The app is read-only/)).toBeVisible();
});

test("an order becomes a plan through the operator's commands", async ({
  company,
  openPhone,
}) => {
  await setSubscriptionStatus(company, 'expired');
  const staffPhone = await openPhone(company.staff);
  const ownerPhone = await openPhone(company.owner, INVOICE_BILLING);
  await expect(
    ownerPhone.getByRole('heading', { name: 'Your free trial has ended' }),
  ).toBeVisible();
  await purchasePlan(ownerPhone, 'Team');
  await expect(ownerPhone.getByText('Awaiting payment')).toBeVisible();
  const { subject } = await readMail(company.owner.email, /order/);
  const orderNumber = /\d+/.exec(subject)![0];
  expect(await runOperatorCommand('list-orders')).toMatch(
    new RegExp(`${orderNumber} +pending +team`),
  );
  await expect(staffPhone.getByText(/The app is read-only/)).toBeVisible();

  await runOperatorCommand(`mark-paid ${orderNumber}`);

  await expect(
    ownerPhone.getByRole('heading', { name: 'Team plan' }),
  ).toBeVisible();
  await expect(ownerPhone.getByText('Awaiting payment')).toBeHidden();
  await expect(staffPhone.getByText(/The app is read-only/)).toBeHidden();
});

test('the Owner cancels a pending order', async ({ company, openPhone }) => {
  await company.owner.api.put('/subscription/order', { planId: 'crew' });
  const phone = await openPhone(company.owner, INVOICE_BILLING);
  await openSubscription(phone);
  await phone.getByRole('button', { name: 'Cancel order' }).click();

  await phone.getByRole('button', { name: 'Cancel order' }).last().click();

  await expect(
    phone.getByRole('button', { name: 'Upgrade to Crew' }),
  ).toBeVisible();
});

test('the fake billing service activates a plan at once', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.owner);
  await openSubscription(phone);

  await purchasePlan(phone, 'Business');

  await expect(
    phone.getByRole('progressbar', { name: '4 of 100 seats used' }),
  ).toBeVisible();
});

for (const [step, screenTitle] of [
  ['Add a site', /site/i],
  ['Invite someone', /invite/i],
  ['Create a task', /new task/i],
] as const) {
  test(`the set-up step "${step}" opens its screen`, async ({ openPhone }) => {
    const phone = await openPhone(await createNewOwner());

    await phone.getByRole('button', { name: step }).first().click();

    await expect(
      phone.getByRole('heading', { name: screenTitle }).first(),
    ).toBeVisible();
  });
}
