import type { TFunction } from 'i18next';
import { HOUR_MS } from '../../src/utils/dates';
import {
  addDays,
  formatLocalDate,
  getLocalDate,
  getWeekStart,
} from '../../src/utils/wall-clock';
import { signInDemoMember } from '../support/member';
import type { Phone } from '../support/phone';
import { capture, expect, test } from '../support/screenshots';
import { setSubscriptionStatus } from '../support/billing';

function tapButton(phone: Phone, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true }).first().click();
}

async function openShifts(phone: Phone, t: TFunction) {
  await phone.getByRole('tab', { name: t('navigation.tabs.sites') }).click();
  await phone.getByRole('radio', { name: t('sites.segments.shifts') }).click();
}

/** Matches the day of the month, since the month's name depends on the language. */
function getWeekButtonName(weekOffset: number): RegExp {
  const weekStart = getWeekStart(getLocalDate(Date.now(), 'America/New_York'));
  return new RegExp(
    `^${formatLocalDate(addDays(weekStart, 7 * weekOffset), 'D')} \\D+$`,
  );
}

function waitUntilSynced(phone: Phone, t: TFunction) {
  return expect(phone.getByText(t('sync.synced', { time: '' }))).toBeVisible();
}

test('new task', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('owner');
  await waitUntilSynced(phone, t);
  await phone.setAirplaneMode(true);
  await tapButton(phone, t('tasks.list.newTask'));
  await capture(phone, 'schedules-task-new');

  await tapButton(phone, t('taskEditor.task.create'));
  await capture(phone, 'schedules-task-invalid');

  await phone.getByLabel(t('taskEditor.title')).fill('Polish the lobby glass');
  await tapButton(phone, new RegExp(`^${t('taskEditor.site')}:`));
  await phone.getByRole('radio', { name: 'Harbor Point' }).click();
  await tapButton(phone, new RegExp(`^${t('taskEditor.assignee')}:`));
  await phone.getByRole('radio', { name: 'Ana Ruiz' }).click();
  await phone
    .getByRole('radio', { name: t('taskEditor.repeat.weekly') })
    .click();
  await capture(phone, 'schedules-task-weekly');

  await tapButton(phone, t('taskEditor.task.create'));
  await capture(phone, 'schedules-series-pending');
});

test('edit of an occurrence', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('manager');
  await phone.getByText('Level 1 washrooms').first().click();
  await tapButton(phone, t('tasks.detail.edit'));
  await phone.getByLabel(t('taskEditor.title')).fill('Ground floor washrooms');
  await tapButton(phone, t('common.save'));
  await capture(phone, 'schedules-task-scope');
});

test('repeating tasks', async ({ openDemoPhone, t }) => {
  const { sites } = await (await signInDemoMember('owner')).pullRows();
  const site = sites?.find(({ name }) => name.startsWith('Harbor Point'));
  const phone = await openDemoPhone('owner');
  await waitUntilSynced(phone, t);
  await phone.openLink(`siteattest://sites/${site?.id}/repeating-tasks`);
  await capture(phone, 'schedules-series-list');

  await tapButton(phone, t('taskEditor.copy.title'));
  await capture(phone, 'schedules-series-copy');
});

test('shifts', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('manager');
  await openShifts(phone, t);
  await capture(phone, 'schedules-week');

  await tapButton(phone, getWeekButtonName(1));
  await tapButton(phone, getWeekButtonName(2));
  await capture(phone, 'schedules-week-planned');

  await tapButton(phone, getWeekButtonName(1));
  await tapButton(phone, /\d\d:\d\d – \d\d:\d\d$/);
  await capture(phone, 'schedules-shift');

  await tapButton(phone, t('shifts.cover.open'));
  await phone.getByRole('dialog').last().getByRole('radio').first().click();
  await capture(phone, 'schedules-cover');
});

test('first shift', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.manager);
  await openShifts(phone, t);
  await capture(phone, 'schedules-week-empty');

  await phone.setAirplaneMode(true);
  await tapButton(phone, t('shifts.editor.create'));
  await phone
    .getByRole('radio', { name: t('taskEditor.repeat.weekdays') })
    .click();
  await capture(phone, 'schedules-shift-new');

  await tapButton(phone, t('shifts.editor.create'));
  await capture(phone, 'schedules-week-offline');
});

test('no repeating tasks', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.manager);
  await waitUntilSynced(phone, t);
  await phone.openLink(`siteattest://sites/${company.site.id}/repeating-tasks`);
  await capture(phone, 'schedules-series-empty');
});

test('shift without a member, then read-only', async ({
  company,
  openPhone,
  t,
}) => {
  const { owner, site, staff } = company;
  await owner.pushOperation('shift', 'create', {
    siteId: site.id,
    memberId: staff.id,
    startsAt: new Date(),
    endsAt: new Date(Date.now() + 4 * HOUR_MS),
  });
  await owner.pushOperation(
    'site',
    'update',
    { removedMemberIds: [staff.id] },
    site.id,
  );
  const phone = await openPhone(company.manager);
  await openShifts(phone, t);
  await capture(phone, 'schedules-week-needs-cover');

  await setSubscriptionStatus(company, 'expired');
  await expect(
    phone.getByRole('button', {
      name: t('shifts.week.addTo', { site: site.name }),
    }),
  ).toBeHidden();
  await capture(phone, 'schedules-week-read-only');
});
