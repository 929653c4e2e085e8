import type { TFunction } from 'i18next';
import { HOUR_MS } from '../../src/utils/dates';
import {
  addDays,
  formatLocalDate,
  getLocalDate,
  getWeekStart,
} from '../../src/utils/wall-clock';
import { createNewOwner, setSubscriptionStatus } from '../support/billing';
import { signInDemoMember } from '../support/member';
import type { Phone } from '../support/phone';
import { capture, expect, test } from '../support/screenshots';
import {
  openTab,
  pressButton,
  pressExactButton,
  selectOption,
} from '../support/steps';

async function openShifts(phone: Phone, t: TFunction) {
  await openTab(phone, t('navigation.tabs.sites'));
  await selectOption(phone, t('sites.segments.shifts'));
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
  await pressExactButton(phone, t('tasks.list.newTask'));
  await capture(phone, 'schedules-task-new');

  await pressExactButton(phone, t('taskEditor.task.create'));
  await capture(phone, 'schedules-task-invalid');

  await phone.getByLabel(t('taskEditor.title')).fill('Polish the lobby glass');
  await pressButton(phone, new RegExp(`^${t('taskEditor.site')}:`));
  await selectOption(phone, 'Harbor Point');
  await pressButton(phone, new RegExp(`^${t('taskEditor.assignee')}:`));
  await selectOption(phone, 'Ana Ruiz');
  await selectOption(phone, t('taskEditor.repeat.weekly'));
  await capture(phone, 'schedules-task-weekly');

  await pressExactButton(phone, t('taskEditor.task.create'));
  await capture(phone, 'schedules-series-pending');
});

test('edit of an occurrence', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('manager');
  await phone.getByText('Level 1 washrooms').first().click();
  await pressExactButton(phone, t('tasks.detail.edit'));
  await phone.getByLabel(t('taskEditor.title')).fill('Ground floor washrooms');
  await pressExactButton(phone, t('common.save'));
  await capture(phone, 'schedules-task-scope');
});

test('repeating tasks', async ({ openDemoPhone, t }) => {
  const { sites } = await (await signInDemoMember('owner')).pullRows();
  const site = sites?.find(({ name }) => name.startsWith('Harbor Point'));
  const phone = await openDemoPhone('owner');
  await waitUntilSynced(phone, t);
  await phone.openLink(`siteattest://sites/${site?.id}/repeating-tasks`);
  await capture(phone, 'schedules-series-list');

  await pressExactButton(phone, t('taskEditor.copy.title'));
  await capture(phone, 'schedules-series-copy');
});

test('shifts', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('manager');
  await openShifts(phone, t);
  await capture(phone, 'schedules-week');

  await pressButton(phone, getWeekButtonName(1));
  await pressButton(phone, getWeekButtonName(2));
  await capture(phone, 'schedules-week-planned');

  await pressButton(phone, getWeekButtonName(1));
  await pressButton(phone, /\d\d:\d\d – \d\d:\d\d$/);
  await capture(phone, 'schedules-shift');

  await pressExactButton(phone, t('shifts.cover.open'));
  await phone.getByRole('dialog').last().getByRole('radio').first().click();
  await capture(phone, 'schedules-cover');
});

test('first shift', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.manager);
  await openShifts(phone, t);
  await capture(phone, 'schedules-week-empty');

  await phone.setAirplaneMode(true);
  await pressExactButton(phone, t('shifts.editor.create'));
  await selectOption(phone, t('taskEditor.repeat.weekdays'));
  await capture(phone, 'schedules-shift-new');

  await pressExactButton(phone, t('shifts.editor.create'));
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

test('task editor without sites', async ({ openPhone, t }) => {
  const phone = await openPhone(await createNewOwner());
  await pressExactButton(phone, t('tasks.list.newTask'));
  await capture(phone, 'schedules-no-sites');
});
