import type { TFunction } from 'i18next';
import { setSubscriptionStatus } from '../support/billing';
import type { Phone } from '../support/phone';
import { capture, captureQueryStates, test } from '../support/screenshots';
import { openTab } from '../support/steps';

function openFeed(phone: Phone, t: TFunction) {
  return openTab(phone, t('navigation.tabs.announcements'));
}

function openNewestAnnouncement(phone: Phone) {
  return phone
    .getByRole('button', { name: /· \d\d:\d\d/ })
    .first()
    .click();
}

test('announcements for Staff', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('staff', {
    unrequestedPermissions: ['notifications'],
  });
  await openFeed(phone, t);
  await capture(phone, 'announcements-primer');
  await phone.getByRole('button', { name: t('common.notNow') }).click();
  await capture(phone, 'announcements-feed');
  await phone.setAirplaneMode(true);
  await openNewestAnnouncement(phone);
  await capture(phone, 'announcements-detail');
});

test('announcements for the Owner', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('owner');
  await openFeed(phone, t);
  await capture(phone, 'announcements-feed-owner');
  await phone.route('**/sync/push', route => route.abort());
  await openNewestAnnouncement(phone);
  await capture(phone, 'announcements-receipts');
});

test('composing offline', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.manager);
  const sendButton = phone.getByRole('button', {
    name: t('announcements.composer.send'),
  });
  await openFeed(phone, t);
  await capture(phone, 'announcements-empty');
  await phone
    .getByRole('button', { name: t('announcements.empty.action') })
    .click();
  await sendButton.click();
  await capture(phone, 'announcements-composer-errors');
  await phone.setAirplaneMode(true);
  await phone
    .getByRole('textbox', { name: t('announcements.composer.titleLabel') })
    .fill('Loading dock closed this week');
  await phone
    .getByRole('textbox', { name: t('announcements.composer.bodyLabel') })
    .fill(
      'Use the Wharf Road entrance until Friday. Security has everyone on the list.',
    );
  await capture(phone, 'announcements-composer-offline');
  await sendButton.click();
  await capture(phone, 'announcements-queued');
});

test('receipts without an answer', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('owner');
  await openFeed(phone, t);
  await phone.route('**/sync/push', route => route.abort());
  await captureQueryStates(phone, 'announcements-receipts', '**/reads', () =>
    openNewestAnnouncement(phone),
  );
});

test('read-only feed and a stale link', async ({ company, openPhone, t }) => {
  await setSubscriptionStatus(company, 'expired');
  const phone = await openPhone(company.manager);
  await openFeed(phone, t);
  await capture(phone, 'announcements-read-only');
  await phone.openLink(`siteattest://announcements/${company.id}`);
  await capture(phone, 'announcements-not-found');
});
