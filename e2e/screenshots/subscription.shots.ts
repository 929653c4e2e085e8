import type { TFunction } from 'i18next';
import { createNewOwner, setSubscriptionStatus } from '../support/billing';
import type { Phone } from '../support/phone';
import { capture, captureQueryStates, test } from '../support/screenshots';
import { openTab, pressButton } from '../support/steps';

async function openSubscription(phone: Phone, t: TFunction) {
  await openTab(phone, t('navigation.tabs.settings'));
  await phone
    .getByRole('button', { name: new RegExp(`^${t('subscription.title')}`) })
    .click();
}

test('Settings card', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.owner);
  await openTab(phone, t('navigation.tabs.settings'));
  await capture(phone, 'subscription-card');
});

test('trial and checkout', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.owner, {
    device: { isInvoiceBilling: true },
  });
  await openSubscription(phone, t);
  await capture(phone, 'subscription-trial');
  await phone
    .getByRole('button', {
      name: t('subscription.purchase.upgrade', { plan: 'Crew' }),
    })
    .click();
  await capture(phone, 'subscription-checkout');
  await phone
    .getByRole('button', { name: t('subscription.checkout.confirm') })
    .click();
  await phone.getByText(t('subscription.order.pending')).waitFor();
  await capture(phone, 'subscription-pending');
  await pressButton(phone, t('subscription.order.cancel'));
  await capture(phone, 'subscription-cancel-order');
});

test('active plan', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('owner');
  await openSubscription(phone, t);
  await capture(phone, 'subscription-active');
});

test('past due and offline', async ({ company, openPhone, t }) => {
  await setSubscriptionStatus(company, 'past_due');
  const phone = await openPhone(company.owner);
  await capture(phone, 'subscription-past-due-banner');
  await phone.setAirplaneMode(true);
  await openSubscription(phone, t);
  await capture(phone, 'subscription-past-due-offline');
});

test('expired', async ({ company, openPhone }) => {
  await company.addTask();
  await setSubscriptionStatus(company, 'expired');
  await capture(await openPhone(company.owner), 'subscription-expired');
  await capture(await openPhone(company.staff), 'subscription-read-only');
});

test('set-up list', async ({ openPhone }) => {
  await capture(await openPhone(await createNewOwner()), 'subscription-setup');
});

test('plans without an answer', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.owner);
  await captureQueryStates(phone, 'subscription', '**/subscription', () =>
    openSubscription(phone, t),
  );
});
