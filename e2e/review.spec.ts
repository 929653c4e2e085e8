import type { TestCompany } from './support/company';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** Returns the ids of the submissions, which the queue lists in this order. */
async function addSubmissions(company: TestCompany, ...titles: string[]) {
  const submissionIds: string[] = [];
  for (const title of titles) {
    const task = await company.addTask({ title, photosRequired: 2 });
    submissionIds.push(await company.addSubmission(task));
  }
  return submissionIds;
}

async function openQueue(phone: Phone) {
  await phone.getByRole('tab', { name: /^Review/ }).click();
}

async function openViewer(phone: Phone, title: string) {
  await openQueue(phone);
  await phone.getByRole('button', { name: `Photo of ${title}` }).click();
}

async function getPhotoWidth(phone: Phone) {
  const photo = phone.getByRole('img', { name: 'Photo 1 of 2', exact: true });
  return (await photo.boundingBox())!.width;
}

async function listTaskStatuses(company: TestCompany) {
  const { tasks = [] } = await company.owner.pullRows();
  return Object.fromEntries(tasks.map(task => [task.title, task.status]));
}

test('acceptance 05: one tap approves the task and the queue count drops by one', async ({
  company,
  openPhone,
}) => {
  await addSubmissions(company, 'Lobby', 'Kitchen');
  const staffPhone = await openPhone(company.staff);
  const phone = await openPhone(company.supervisor);
  await openQueue(phone);
  await expect(phone.getByRole('radio', { name: 'Pending 2' })).toBeVisible();

  await phone.getByRole('button', { name: 'Approve Lobby' }).click();

  await expect(phone.getByRole('radio', { name: 'Pending 1' })).toBeVisible();
  await expect(
    staffPhone.getByRole('button', { name: /Lobby.*Approved/ }),
  ).toBeVisible();
});

test('acceptance 06: a rejection needs a reason, which the Staff task then shows', async ({
  company,
  openPhone,
}) => {
  await addSubmissions(company, 'Lobby');
  const staffPhone = await openPhone(company.staff);
  const phone = await openPhone(company.supervisor);
  await openViewer(phone, 'Lobby');
  await phone.getByRole('button', { name: 'Reject', exact: true }).click();
  const reasonField = phone.getByRole('textbox', { name: 'Reason' });
  const confirmButton = phone.getByRole('button', {
    name: 'Reject and send back',
  });

  await reasonField.fill('   ');
  await confirmButton.click();
  await expect(phone.getByText('Choose or type a reason.')).toBeVisible();
  expect(await listTaskStatuses(company)).toEqual({ Lobby: 'submitted' });

  await reasonField.fill('The bin is still full');
  await confirmButton.click();
  await expect(
    staffPhone.getByRole('button', {
      name: /Lobby.*Rejected.*The bin is still full/,
    }),
  ).toBeVisible();
});

test('a double tap does not approve the row that moves under the pointer', async ({
  company,
  openPhone,
}) => {
  await addSubmissions(company, 'Lobby', 'Kitchen');
  const phone = await openPhone(company.supervisor);
  await phone.setAirplaneMode(true);
  await openQueue(phone);
  await phone.getByRole('button', { name: 'Approve Lobby' }).hover();
  await phone.clock.install();
  await phone.clock.pauseAt(Date.now() + 5000);

  await phone.mouse.down();
  await phone.mouse.up();
  await phone.clock.runFor(100);
  await expect(phone.getByRole('radio', { name: 'Pending 1' })).toBeVisible();
  await phone.mouse.down();
  await phone.mouse.up();
  await phone.clock.resume();

  await phone.setAirplaneMode(false);
  await expect(phone.getByRole('button', { name: /^Synced/ })).toBeVisible();
  expect(await listTaskStatuses(company)).toEqual({
    Lobby: 'approved',
    Kitchen: 'submitted',
  });
});

test('the viewer advances after each decision until the queue is empty', async ({
  company,
  openPhone,
}) => {
  await addSubmissions(company, 'Lobby', 'Kitchen');
  const phone = await openPhone(company.supervisor);
  await openViewer(phone, 'Lobby');

  await phone.getByRole('button', { name: 'Reject', exact: true }).click();
  await phone.getByRole('checkbox', { name: 'Photo is unclear' }).click();
  await phone.getByRole('button', { name: 'Reject and send back' }).click();
  await expect(phone.getByRole('heading', { name: 'Kitchen' })).toBeVisible();
  await phone.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(phone.getByText('All reviewed')).toBeVisible();
  await expect
    .poll(() => listTaskStatuses(company))
    .toEqual({ Lobby: 'rejected', Kitchen: 'approved' });
});

test('a late check-in moves a submission out of "Look first"', async ({
  company,
  openPhone,
}) => {
  await addSubmissions(company, 'Lobby');
  const phone = await openPhone(company.supervisor);
  await openQueue(phone);
  await expect(
    phone.getByRole('heading', { name: 'Look first' }),
  ).toBeVisible();
  await expect(
    phone.getByRole('button', { name: /Lobby.*Not checked in/ }),
  ).toBeVisible();

  await company.staff.pushOperation('checkIn', 'create', {
    siteId: company.site.id,
    inAt: new Date(Date.now() - 3_600_000),
    fix: null,
  });

  await expect(
    phone.getByRole('button', { name: /Lobby.*On site/ }),
  ).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Look first' })).toBeHidden();
});

test('S14: the first decision stands and the second reviewer is told who made it', async ({
  company,
  openPhone,
}) => {
  const [submissionId] = await addSubmissions(company, 'Lobby');
  const phone = await openPhone(company.manager);
  await phone.setAirplaneMode(true);
  await openQueue(phone);
  await phone.getByRole('button', { name: 'Approve Lobby' }).click();
  await expect(phone.getByText('Nothing to review')).toBeVisible();
  await company.reviewSubmission(submissionId!, {
    status: 'rejected',
    rejectReason: 'Wet floor',
  });

  await phone.setAirplaneMode(false);

  await expect(
    phone.getByText('Dana Kowalski rejected this first'),
  ).toBeVisible();
  expect(await listTaskStatuses(company)).toEqual({ Lobby: 'rejected' });
});

test('offline, the reviewer swipes through the prefetched photos', async ({
  company,
  openPhone,
}) => {
  await addSubmissions(company, 'Lobby');
  const phone = await openPhone(company.supervisor);
  await phone.waitForFunction(
    () =>
      performance
        .getEntriesByType('resource')
        .filter(entry => entry.name.includes('size=full')).length === 2,
  );
  await phone.setAirplaneMode(true);
  await openViewer(phone, 'Lobby');
  await expect(
    phone.getByRole('img', { name: 'Photo 1 of 2', exact: true }),
  ).toBeVisible();

  await phone.mouse.move(340, 300);
  await phone.mouse.down();
  await phone.mouse.move(40, 300, { steps: 10 });
  await phone.mouse.up();

  const secondPhoto = phone.getByRole('img', {
    name: 'Photo 2 of 2',
    exact: true,
  });
  await expect(secondPhoto).toHaveAttribute('aria-busy', 'false');
});

test('a double tap zooms the photo', async ({ company, openPhone }) => {
  await addSubmissions(company, 'Lobby');
  const phone = await openPhone(company.supervisor);
  await openViewer(phone, 'Lobby');
  const initialWidth = await getPhotoWidth(phone);

  await phone.mouse.dblclick(195, 300, { delay: 20 });

  await expect.poll(() => getPhotoWidth(phone)).toBeCloseTo(initialWidth * 2.5);
});

test('a pinch zooms the photo', async ({ company, openPhone }) => {
  await addSubmissions(company, 'Lobby');
  const phone = await openPhone(company.supervisor, { hasTouch: true });
  await openViewer(phone, 'Lobby');
  const initialWidth = await getPhotoWidth(phone);
  const session = await phone.context().newCDPSession(phone);

  for (const offset of [30, 50, 70, 90, 110, 130]) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: 195 - offset, y: 300 },
        { x: 195 + offset, y: 300 },
      ],
    });
  }

  await expect
    .poll(() => getPhotoWidth(phone))
    .toBeGreaterThan(initialWidth * 1.5);
});
