import { formatTime, HOUR_MS, toIsoString } from '../src/utils/dates';
import { EVERY_WEEKDAY } from '../src/utils/repeats';
import { getLocalDate } from '../src/utils/wall-clock';
import type { TestCompany } from './support/company';
import { expect, test } from './support/fixtures';
import type { TestMember } from './support/member';
import type { Phone } from './support/phone';
import { pressButton, pressExactButton } from './support/steps';

function addDailySeries({ owner, site, staff }: TestCompany) {
  const dueMs = Date.now() + HOUR_MS;
  return owner.pushOperation('taskSeries', 'create', {
    siteId: site.id,
    memberId: staff.id,
    title: 'Lobby',
    instructions: '',
    photosRequired: 1,
    weekdays: EVERY_WEEKDAY,
    startsOn: getLocalDate(dueMs, site.timeZone),
    dueTime: formatTime(dueMs, site.timeZone),
  });
}

function addRunningShift({ owner, site, staff }: TestCompany) {
  return owner.pushOperation('shift', 'create', {
    siteId: site.id,
    memberId: staff.id,
    startsAt: toIsoString(Date.now()),
    endsAt: toIsoString(Date.now() + 4 * HOUR_MS),
  });
}

async function listTaskTitles(member: TestMember) {
  const { tasks = [] } = await member.pullRows();
  return tasks
    .sort((a, b) => a.dueAt.localeCompare(b.dueAt))
    .map(task => task.title);
}

async function editTask(phone: Phone, title: string) {
  await phone.getByText(title, { exact: true }).click();
  await pressExactButton(phone, 'Edit task');
}

async function openShifts(phone: Phone) {
  await phone.getByRole('tab', { name: 'Sites' }).click();
  await phone.getByRole('radio', { name: 'Shifts' }).click();
}

test("a repeating task created offline reaches the cleaner's phone", async ({
  company,
  openPhone,
}) => {
  const staffPhone = await openPhone(company.staff);
  const phone = await openPhone(company.manager);
  await expect(phone.getByText(/^Synced/)).toBeVisible();
  await phone.setAirplaneMode(true);
  await pressExactButton(phone, 'New task');
  await phone.getByLabel('Title').fill('Lobby');
  await phone.getByRole('radio', { name: 'Daily' }).click();
  await pressExactButton(phone, 'Create task');
  await expect(
    phone.getByRole('button', { name: /Lobby.*Waiting to send/ }),
  ).toHaveCount(1);

  await phone.setAirplaneMode(false);

  await staffPhone.getByText('Lobby').click();
  await expect(staffPhone.getByText('Daily')).toBeVisible();
});

test("a task is due in the site's zone, whatever the phone's", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.manager, { timezoneId: 'Asia/Tokyo' });
  const date = getLocalDate(Date.now() + 48 * HOUR_MS, company.site.timeZone);
  await expect(phone.getByText(/^Synced/)).toBeVisible();
  await pressExactButton(phone, 'New task');
  await phone.getByLabel('Title').fill('Lobby');
  await pressButton(phone, /^Due date/);
  await phone.pickDateTime(date);
  await pressButton(phone, /^Due time/);
  await phone.pickDateTime('22:00');

  await pressExactButton(phone, 'Create task');

  await expect
    .poll(async () =>
      (await company.staff.pullRows()).tasks?.map(task =>
        formatTime(task.dueAt, company.site.timeZone),
      ),
    )
    .toEqual(['22:00']);
});

for (const [scope, expectedTitles] of [
  ['This and later tasks', ['Atrium', 'Atrium']],
  ['This task only', ['Atrium', 'Lobby']],
] as const) {
  test(`edits an occurrence with "${scope}"`, async ({
    company,
    openPhone,
  }) => {
    await addDailySeries(company);
    const phone = await openPhone(company.manager);
    await editTask(phone, 'Lobby');
    await phone.getByLabel('Title').fill('Atrium');

    await pressExactButton(phone, 'Save');
    await pressExactButton(phone, scope);

    await expect
      .poll(async () => (await listTaskTitles(company.staff)).slice(0, 2))
      .toEqual(expectedTitles);
  });
}

test('deleting this and later tasks returns to the empty list', async ({
  company,
  openPhone,
}) => {
  await addDailySeries(company);
  const phone = await openPhone(company.manager);
  await editTask(phone, 'Lobby');

  await pressExactButton(phone, 'Delete task');
  await pressExactButton(phone, 'This and later tasks');

  await expect(phone.getByText('No tasks assigned today')).toBeVisible();
  await expect.poll(() => listTaskTitles(company.staff)).toEqual([]);
});

test("copies a site's repeating tasks to another site", async ({
  company,
  openPhone,
}) => {
  await addDailySeries(company);
  const clinic = await company.addSite({ name: 'Northgate Clinic' });
  const cleaner = await company.addMember('Lena Park', 'staff', [clinic.id]);
  const phone = await openPhone(company.owner);
  await expect(phone.getByText(/^Synced/)).toBeVisible();
  await phone.openLink(`siteattest://sites/${company.site.id}/repeating-tasks`);
  await pressExactButton(phone, 'Copy to another site');
  await pressButton(phone, /^Copy to:/);
  await phone.getByRole('radio', { name: clinic.name }).click();

  await pressExactButton(phone, 'Copy 1 task');

  await expect.poll(() => listTaskTitles(cleaner)).toContain('Lobby');
});

test('a repeating night shift reaches its member', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.manager);
  await openShifts(phone);
  await pressExactButton(phone, 'Create shift');
  await pressButton(phone, /^End:/);
  await phone.pickDateTime('02:00');
  await phone.getByRole('radio', { name: 'Daily' }).click();

  await pressExactButton(phone, 'Create shift');

  await expect(
    phone.getByRole('button', { name: /Ana Ruiz, .*18:00 – 02:00/ }).first(),
  ).toBeVisible();
  expect((await company.staff.pullRows()).shifts).toHaveLength(8);
});

test('covering a shift moves its task to a member of another site', async ({
  company,
  openPhone,
}) => {
  await addRunningShift(company);
  const task = await company.addTask();
  const newcomer = await company.addMember('Lena Park', 'staff', []);
  const absentPhone = await openPhone(company.staff);
  await expect(absentPhone.getByText(task.title)).toBeVisible();
  const newcomerPhone = await openPhone(newcomer);
  const phone = await openPhone(company.manager);
  await openShifts(phone);
  await pressButton(phone, /^Ana Ruiz, /);
  await pressExactButton(phone, 'Find cover');
  await phone.getByRole('radio', { name: 'Lena Park' }).click();

  await pressExactButton(phone, 'Give the shift to Lena Park');

  await expect(newcomerPhone.getByText(task.title)).toBeVisible();
  await expect(absentPhone.getByText('No tasks assigned today')).toBeVisible();
});

test('a check-out reminder is scheduled only while checked in', async ({
  company,
  openPhone,
}) => {
  await addRunningShift(company);
  const phone = await openPhone(company.staff);
  const listReminders = () =>
    phone.evaluate(() => window.phone.notificationTray.getState().scheduled);
  await phone.getByRole('tab', { name: 'Check-in' }).click();

  await pressExactButton(phone, 'Check in');
  await expect
    .poll(listReminders)
    .toMatchObject([{ title: 'Your shift has ended' }]);
  await pressExactButton(phone, 'Check out');

  await expect.poll(listReminders).toEqual([]);
});
