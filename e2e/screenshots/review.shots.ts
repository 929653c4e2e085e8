import type { TFunction } from 'i18next';
import { getButton } from '../support/accounts';
import { setSubscriptionStatus } from '../support/billing';
import type { Phone } from '../support/phone';
import {
  capture,
  captureQueryStates,
  expect,
  test,
} from '../support/screenshots';
import { openTab, pressButton, selectOption } from '../support/steps';

const LONG_TITLE =
  'Second-floor kitchen, pantry and the corridor to the loading bay';

async function openQueue(phone: Phone, t: TFunction) {
  await openTab(phone, t('navigation.tabs.review'));
}

async function openHistory(phone: Phone, t: TFunction) {
  await selectOption(phone, t('review.segments.history'));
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
  await selectOption(phone, t('review.filter.presets.lastMonth'));
  await getButton(phone, t('review.filter.status')).click();
  await selectOption(phone, t('review.status.rejected'));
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
  await openTab(phone, t('navigation.tabs.settings'));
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

  await getButton(phone, t('review.viewer.expandPhoto')).click();
  await capture(phone, 'review-enlarged');
  await phone.mouse.dblclick(180, 300, { delay: 20 });
  await capture(phone, 'review-zoomed');
  await getButton(phone, t('review.viewer.showDetails')).click();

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

  await setSubscriptionStatus(company, 'expired');
  await expect(
    phone.getByText(t('subscription.notice.readOnly')).last(),
  ).toBeVisible();
  await capture(phone, 'review-queue-read-only');
  await getRows(phone, t).click();
  await expect(phone.getByText(t('review.viewer.readOnly'))).toBeVisible();
  await capture(phone, 'review-read-only');
});

test('approval in the viewer', async ({ company, openPhone, t }) => {
  await company.addSubmission(await company.addTask({ title: LONG_TITLE }));
  await company.addSubmission(await company.addTask());
  const phone = await openPhone(company.supervisor);
  await openQueue(phone, t);
  await getRows(phone, t).first().click();
  await getButton(phone, t('review.approve')).click();
  await capture(phone, 'review-approved');
});

test('history without an answer', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.supervisor);
  await openQueue(phone, t);
  await captureQueryStates(phone, 'review-history', '**/evidence*', () =>
    openHistory(phone, t),
  );
  await phone.setAirplaneMode(true);
  await capture(phone, 'review-history-offline');
});

test('no matches and detail offline', async ({ company, openPhone, t }) => {
  await company.addSubmission(await company.addTask({ title: LONG_TITLE }));
  const phone = await openPhone(company.supervisor);
  await openQueue(phone, t);
  await openHistory(phone, t);
  await getButton(phone, t('review.filter.status')).click();
  await selectOption(phone, t('review.status.rejected'));
  await capture(phone, 'review-history-no-matches');

  await pressButton(phone, t('review.filter.clear'));
  await getRows(phone, t).waitFor();
  await phone.setAirplaneMode(true);
  await getRows(phone, t).click();
  await capture(phone, 'review-detail-offline');
});
