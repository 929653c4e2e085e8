import type { TestCompany } from './support/company';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const PAGE_SIZE = 30;
const DAY_MS = 86_400_000;

async function addPastSubmission(
  company: TestCompany,
  title: string,
  capturedAt: string,
) {
  const task = await company.addTask({ title, dueAt: capturedAt });
  const submissionId = await company.addSubmission(task, { capturedAt });
  await company.reviewSubmission(submissionId, { status: 'approved' });
}

async function openHistory(phone: Phone) {
  await phone.getByRole('tab', { name: /^Review/ }).click();
  await phone.getByRole('radio', { name: 'History' }).click();
}

async function chooseFilter(phone: Phone, filterName: string, option: string) {
  await phone.getByRole('button', { name: filterName, exact: true }).click();
  await phone.getByRole('dialog').getByRole('radio', { name: option }).click();
}

function getRows(phone: Phone, title = '') {
  return phone.getByRole('button', { name: `Photo of ${title}` });
}

test('scrolling loads the next page of the history', async ({
  company,
  openPhone,
}) => {
  await addPastSubmission(company, 'Oldest', '2021-06-01T12:00:00Z');
  const task = await company.addTask({ title: 'Lobby' });
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, (_, index) =>
      company.addSubmission(task, {
        capturedAt: new Date(Date.now() - index * DAY_MS).toISOString(),
      }),
    ),
  );
  const phone = await openPhone(company.supervisor);
  await openHistory(phone);
  await getRows(phone, 'Lobby').first().hover();

  await expect(async () => {
    await phone.mouse.wheel(0, 2000);
    await expect(getRows(phone, 'Oldest')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the site, person and status filters combine', async ({
  company,
  openPhone,
}) => {
  const clinic = await company.addSite({ name: 'Northgate Clinic' });
  const ben = await company.addMember('Ben Okafor', 'staff', [
    company.site.id,
    clinic.id,
  ]);
  await company.addSubmission(await company.addTask({ title: 'By Ana' }));
  await company.addSubmission(
    await company.addTask({
      title: 'At the clinic',
      assigneeId: ben.id,
      siteId: clinic.id,
    }),
    {},
    ben,
  );
  const task = await company.addTask({ title: 'By Ben', assigneeId: ben.id });
  await company.reviewSubmission(await company.addSubmission(task, {}, ben), {
    status: 'rejected',
    rejectReason: 'Wet floor',
  });
  await company.addSubmission(task, {}, ben);
  const phone = await openPhone(company.owner);
  await openHistory(phone);
  await expect(getRows(phone)).toHaveCount(4);

  await chooseFilter(phone, 'Site', 'Harbor Point Offices');
  await expect(getRows(phone)).toHaveCount(3);
  await chooseFilter(phone, 'Person', 'Ben Okafor');
  await expect(getRows(phone)).toHaveCount(2);
  await chooseFilter(phone, 'Status', 'Rejected');

  await expect(getRows(phone)).toHaveText([/By Ben.*Rejected/]);
});

test("the date filter uses the site's zone on a phone in Tokyo", async ({
  company,
  openPhone,
}) => {
  await addPastSubmission(company, 'Late on the 15th', '2025-01-16T04:30:00Z');
  await addPastSubmission(company, 'Early on the 16th', '2025-01-16T05:30:00Z');
  const phone = await openPhone(company.supervisor, {
    timezoneId: 'Asia/Tokyo',
  });
  await openHistory(phone);

  await phone.getByRole('button', { name: 'Date', exact: true }).click();
  await phone.getByRole('button', { name: /^To:/ }).click();
  await phone.pickDateTime('2025-01-15');
  await phone.getByRole('button', { name: 'Show these dates' }).click();

  await expect(getRows(phone)).toHaveText([/Late on the 15th.*23:30/]);
});

test('offline, the history shows the cached submissions and says so', async ({
  company,
  openPhone,
}) => {
  await addPastSubmission(company, 'Last year', '2025-01-15T12:00:00Z');
  await company.addSubmission(await company.addTask({ title: 'Tonight' }));
  const phone = await openPhone(company.supervisor);
  await phone.setAirplaneMode(true);

  await openHistory(phone);

  await expect(
    phone.getByText('only what is saved on this phone'),
  ).toBeVisible();
  await expect(getRows(phone)).toHaveText([/Tonight/]);
});

test('the history loads from the server when the connection returns', async ({
  company,
  openPhone,
}) => {
  await addPastSubmission(company, 'Last year', '2025-01-15T12:00:00Z');
  const phone = await openPhone(company.supervisor);
  await phone.setAirplaneMode(true);
  await openHistory(phone);
  await expect(
    phone.getByText('Connect to see the full history'),
  ).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(getRows(phone, 'Last year')).toBeVisible();
});

test('Staff open every attempt of their own task from My submissions', async ({
  company,
  openPhone,
}) => {
  const task = await company.addTask({ title: 'Lobby' });
  await company.reviewSubmission(await company.addSubmission(task), {
    status: 'rejected',
    rejectReason: 'Wet floor',
  });
  await company.reviewSubmission(await company.addSubmission(task), {
    status: 'approved',
  });
  const phone = await openPhone(company.staff);
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await phone.getByRole('button', { name: 'My submissions' }).click();

  await getRows(phone, 'Lobby').first().click();

  await expect(
    phone.getByRole('status').filter({ hasText: 'Approved by Dana Kowalski' }),
  ).toBeVisible();
  await expect(
    phone.getByRole('alert').filter({ hasText: 'Rejected by Dana Kowalski' }),
  ).toContainText('Wet floor');
  await expect(phone.getByRole('img', { name: 'Photo 1 of 1' })).toHaveCount(2);
});
