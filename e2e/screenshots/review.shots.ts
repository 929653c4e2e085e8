import type { TFunction } from 'i18next';
import type { Phone } from '../support/phone';
import { capture, expect, test } from '../support/screenshots';

const LONG_TITLE =
  'Second-floor kitchen, pantry and the corridor to the loading bay';

async function openQueue(phone: Phone, t: TFunction) {
  await phone.getByRole('tab', { name: t('navigation.tabs.review') }).click();
}

async function openHistory(phone: Phone, t: TFunction) {
  await phone
    .getByRole('radio', { name: t('review.segments.history') })
    .click();
}

function getButton(phone: Phone, name: string) {
  return phone.getByRole('button', { name, exact: true });
}

function getRows(phone: Phone, t: TFunction) {
  return phone.getByRole('button', { name: t('tasks.photoOf', { title: '' }) });
}

test('review queue and viewer', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('supervisor');
  await openQueue(phone, t);
  await capture(phone, 'review-queue');

  await getRows(phone, t).nth(2).click();
  await capture(phone, 'review-viewer');

  await getButton(phone, t('review.reject')).click();
  await getButton(phone, t('review.rejectSheet.confirm')).click();
  await capture(phone, 'review-reject');
});

test('evidence history', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('manager');
  await openQueue(phone, t);
  await openHistory(phone, t);
  await capture(phone, 'review-history');

  await getButton(phone, t('review.filter.date')).click();
  await capture(phone, 'review-history-dates');
});

test('filtered history and detail', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('manager');
  await openQueue(phone, t);
  await openHistory(phone, t);
  await getButton(phone, t('review.filter.date')).click();
  await phone
    .getByRole('radio', { name: t('review.filter.presets.lastMonth') })
    .click();
  await getButton(phone, t('review.filter.status')).click();
  await phone.getByRole('radio', { name: t('review.status.rejected') }).click();
  await capture(phone, 'review-history-filtered');

  await getRows(phone, t).first().click();
  await capture(phone, 'review-detail');
  await phone
    .getByText(t('review.detail.decidedAt'))
    .last()
    .scrollIntoViewIfNeeded();
  await capture(phone, 'review-detail-end');
});

test('own submissions offline', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('staff');
  await phone.getByRole('tab', { name: t('navigation.tabs.settings') }).click();
  await phone.setAirplaneMode(true);
  await phone.getByRole('button', { name: t('review.history.mine') }).click();
  await capture(phone, 'review-mine-offline');
});

test('empty states', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.supervisor);
  await openQueue(phone, t);
  await capture(phone, 'review-empty');

  await openHistory(phone, t);
  await capture(phone, 'review-history-empty');
});

test('flagged resubmission', async ({ company, openPhone, t }) => {
  const task = await company.addTask({ title: LONG_TITLE, photosRequired: 2 });
  await company.reviewSubmission(await company.addSubmission(task), {
    status: 'rejected',
    rejectReason: 'The mirror has streaks',
  });
  const submissionId = await company.addSubmission(task, {
    fix: {
      lat: company.site.lat + 0.03,
      lng: company.site.lng,
      accuracyM: 900,
      isMocked: true,
    },
    note: 'Went over the mirror again with the glass cloth.',
  });
  const phone = await openPhone(company.manager);
  await openQueue(phone, t);
  await capture(phone, 'review-flagged-queue');

  await getRows(phone, t).click();
  await capture(phone, 'review-flagged-viewer');

  await getButton(phone, t('review.context.open')).click();
  await capture(phone, 'review-context');

  await getButton(phone, t('common.close')).click();
  await company.reviewSubmission(submissionId, { status: 'approved' });
  await expect(getButton(phone, t('review.viewer.next'))).toBeVisible();
  await capture(phone, 'review-decided-elsewhere');

  await getButton(phone, t('review.viewer.next')).click();
  await capture(phone, 'review-finished');
});

test('superseded decision and read-only queue', async ({
  company,
  openPhone,
  t,
}) => {
  const submissionId = await company.addSubmission(
    await company.addTask({ title: 'Lobby' }),
  );
  await company.addSubmission(await company.addTask());
  const phone = await openPhone(company.manager);
  await phone.setAirplaneMode(true);
  await openQueue(phone, t);
  await getButton(phone, t('review.approveTask', { title: 'Lobby' })).click();
  await capture(phone, 'review-offline');

  await company.reviewSubmission(submissionId, { status: 'approved' });
  await phone.setAirplaneMode(false);
  await expect(phone.getByText(t('review.queue.dismiss'))).toBeVisible();
  await capture(phone, 'review-superseded');

  await company.owner.api.post('/dev/subscription', { status: 'expired' });
  await getRows(phone, t).click();
  await expect(phone.getByText(t('review.viewer.readOnly'))).toBeVisible();
  await capture(phone, 'review-read-only');
});
