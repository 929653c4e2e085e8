import { addCheckIn, getTimeAgo } from './attendance-data';
import { expect, test } from './support/fixtures';
import { readMail } from './support/mail';
import type { TestMember } from './support/member';
import type { Phone } from './support/phone';

const ALERT_TIMEOUT_MS = 40_000;

async function checkIn(phone: Phone) {
  await phone.getByRole('tab', { name: 'Check-in' }).click();
  await phone.getByRole('button', { name: 'Check in', exact: true }).click();
}

async function pullCheckIns(member: TestMember) {
  return (await member.pullRows()).checkIns;
}

function formatSiteTime(time: Date, timeZone: string) {
  return time.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}

test('acceptance 07: a check-in 500 m away is saved with outsideFence, and the Manager sees the flag', async ({
  company,
  openPhone,
}) => {
  const managerPhone = await openPhone(company.manager);
  await managerPhone.getByRole('tab', { name: 'Sites' }).click();
  const staffPhone = await openPhone(company.staff, {
    device: { position: 'away' },
  });

  await checkIn(staffPhone);

  await expect(staffPhone.getByText('Saved outside the site.')).toBeVisible();
  await managerPhone
    .getByRole('button', { name: 'Check-in outside the site' })
    .click();
  await expect(
    managerPhone.getByRole('button', { name: /Ana Ruiz.*500 m from the site/ }),
  ).toBeVisible();
  expect(await pullCheckIns(company.manager)).toMatchObject([
    { distanceM: 500, flags: ['outsideFence'] },
  ]);
});

test('acceptance 08: without the location permission, a check-in is saved with noLocation and the prompt appears', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.staff, {
    device: { position: 'denied' },
  });

  await checkIn(phone);

  const prompt = phone
    .getByRole('dialog')
    .filter({ hasText: 'Saved without your location' })
    .last();
  await prompt.getByRole('button', { name: 'Open settings' }).click();
  await expect.poll(phone.getSettingsOpenCount).toBe(1);
  await expect
    .poll(() => pullCheckIns(company.manager))
    .toMatchObject([{ flags: ['noLocation'] }]);
});

test('A5: an offline check-in resolves the no-check-in alert when it arrives', async ({
  company,
  openPhone,
}) => {
  test.slow();
  const staffPhone = await openPhone(company.staff);
  await expect(staffPhone.getByText(/^Synced/)).toBeVisible();
  await staffPhone.setAirplaneMode(true);
  await checkIn(staffPhone);
  await staffPhone.reload();
  await company.manager.pushOperation('shift', 'create', {
    siteId: company.site.id,
    memberId: company.staff.id,
    startsAt: getTimeAgo(0.6),
    endsAt: getTimeAgo(-3),
  });
  const managerPhone = await openPhone(company.manager);
  await expect
    .poll(managerPhone.listNotifications, { timeout: ALERT_TIMEOUT_MS })
    .toHaveLength(1);
  await managerPhone.tapNotification('No check-in yet: Ana Ruiz');
  await expect(managerPhone.getByText('Phone last synced')).toBeVisible();
  await readMail(company.supervisor.email, /No check-in yet: Ana Ruiz/);

  await staffPhone.setAirplaneMode(false);

  await expect(
    managerPhone.getByRole('button', { name: /Ana Ruiz.*On site/ }),
  ).toBeVisible();
  await expect(managerPhone.getByText('Phone last synced')).toBeHidden();
  expect((await company.manager.pullRows()).shiftAlerts).toBeUndefined();
});

test('A1: a Manager corrects a missed check-out with a reason, and the original stays', async ({
  company,
  openPhone,
}) => {
  const inAt = getTimeAgo(26);
  const outTime = formatSiteTime(getTimeAgo(25), company.site.timeZone);
  await addCheckIn(company, inAt);
  await addCheckIn(company, getTimeAgo(2));
  const phone = await openPhone(company.manager);
  await phone.getByRole('tab', { name: 'Sites' }).click();
  await phone.getByRole('radio', { name: 'Attendance' }).click();
  await phone
    .getByRole('button', { name: '1 check-in needs confirming' })
    .click();
  await phone.getByRole('button', { name: 'Missed check-out' }).click();

  await phone.getByRole('button', { name: 'Confirm or correct' }).click();
  await phone.getByRole('button', { name: /^Out/ }).click();
  await phone.pickDateTime(outTime);
  await phone
    .getByRole('textbox', { name: 'Reason' })
    .fill('Checked the door log');
  await phone.getByRole('button', { name: 'Save hours' }).click();

  await expect(phone.getByText('Corrected by Priya Shah')).toBeVisible();
  await expect(phone.getByText(`${outTime}, was`)).toBeVisible();
  await expect
    .poll(() => pullCheckIns(company.staff))
    .toContainEqual(
      expect.objectContaining({
        confirmedById: company.manager.id,
        history: [expect.objectContaining({ reason: 'Checked the door log' })],
      }),
    );
});

test("A2: a night across two months counts in the site's month on a phone in Tokyo", async ({
  company,
  openPhone,
}) => {
  const now = new Date();
  // 03:00 UTC on the 1st is the evening of the month's last day in New York.
  const inAt = new Date(
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - 1, 1, 3),
  );
  await addCheckIn(company, inAt, new Date(inAt.getTime() + 8 * 3_600_000));
  const inMonth = inAt.toLocaleString('en-US', {
    timeZone: company.site.timeZone,
    month: 'long',
  });
  const phone = await openPhone(company.staff, { timezoneId: 'Asia/Tokyo' });
  await phone.getByRole('tab', { name: 'Check-in' }).click();
  await phone.getByRole('button', { name: 'My hours' }).click();

  await phone
    .getByRole('button', { name: /^[A-Z][a-z]{2}$/ })
    .first()
    .click();
  await expect(phone.getByText(/^No hours in/)).toBeVisible();
  await phone
    .getByRole('button', { name: inMonth.slice(0, 3), exact: true })
    .click();

  await expect(
    phone.getByRole('button', { name: /Harbor Point Offices\s*8 h/ }),
  ).toBeVisible();
});

test('an Owner adds a site from pasted coordinates, and its cleaner receives it', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.owner);
  await phone.getByRole('tab', { name: 'Sites' }).click();

  await phone.getByRole('button', { name: 'Add site' }).click();
  await phone.getByRole('textbox', { name: 'Name' }).fill('Mill Lane Studios');
  await phone
    .getByRole('textbox', { name: 'Pin' })
    .fill('40,7200° N, 74,0000° W');
  await phone.getByRole('button', { name: /^People/ }).click();
  await phone.getByRole('checkbox', { name: 'Ana Ruiz' }).click();
  await phone.getByRole('button', { name: 'Done' }).click();
  await phone.getByRole('button', { name: 'Save site' }).click();

  await expect(
    phone.getByRole('button', { name: 'Mill Lane Studios' }),
  ).toBeVisible();
  await expect
    .poll(async () => (await company.staff.pullRows()).sites)
    .toContainEqual(
      expect.objectContaining({
        name: 'Mill Lane Studios',
        lat: 40.72,
        lng: -74,
        radiusM: 100,
      }),
    );
});

test('a Manager adds hours for a cleaner who could not check in', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.manager);
  await phone.getByRole('tab', { name: 'Sites' }).click();
  await phone.getByRole('radio', { name: 'Attendance' }).click();
  await phone
    .getByRole('button', { name: /^\d+ [A-Z][a-z]{2}$/ })
    .first()
    .click();

  await phone.getByRole('button', { name: 'Add hours' }).click();
  await phone.getByRole('button', { name: /^Person/ }).click();
  await phone.getByRole('radio', { name: 'Ana Ruiz' }).click();
  await phone.getByRole('button', { name: /^In\b/ }).click();
  await phone.pickDateTime('18:00');
  await phone.getByRole('button', { name: /^Out/ }).click();
  await phone.pickDateTime('21:30');
  await phone
    .getByRole('textbox', { name: 'Reason' })
    .fill('Her phone was broken');
  await phone.getByRole('button', { name: 'Save hours' }).click();

  await expect(
    phone.getByRole('button', { name: /Ana Ruiz\s*3 h 30 m.*Added by hand/ }),
  ).toBeVisible();
  await expect
    .poll(() => pullCheckIns(company.staff))
    .toMatchObject([{ flags: ['manualEntry'] }]);
});
