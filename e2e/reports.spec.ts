import type { TestCompany } from './support/company';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function addReviewedTask(
  company: TestCompany,
  status: 'approved' | 'rejected',
) {
  const task = await company.addTask({ dueAt: new Date().toISOString() });
  await company.reviewSubmission(await company.addSubmission(task), {
    status,
    rejectReason: status === 'rejected' ? 'Streaks on the mirror' : null,
  });
}

function openReports(phone: Phone) {
  return phone.getByRole('tab', { name: 'Reports' }).click();
}

async function openClientProof(phone: Phone) {
  await openReports(phone);
  await phone.getByRole('button', { name: 'Proof for a client' }).click();
}

test('acceptance 10: the exported CSV shows a 75% approval rate', async ({
  company,
  openPhone,
}) => {
  for (const status of [
    'approved',
    'approved',
    'approved',
    'rejected',
  ] as const) {
    await addReviewedTask(company, status);
  }
  const phone = await openPhone(company.manager);
  await openReports(phone);
  await expect(
    phone.getByRole('img', { name: 'Approval rate: 75%' }),
  ).toBeVisible();

  await phone.getByRole('button', { name: 'Export CSV' }).click();
  await phone.getByRole('button', { name: 'Summary' }).click();

  const file = await phone.waitForSharedFile();
  const [header, total] = file.content
    .toString()
    .split('\r\n')
    .map(line => line.split(','));
  expect(file.mimeType).toBe('text/csv');
  expect(total![header!.indexOf('Approval rate')]).toBe('75%');
});

test('a Manager previews and shares the evidence PDF', async ({
  company,
  openPhone,
}) => {
  await addReviewedTask(company, 'approved');
  const phone = await openPhone(company.manager);
  await openClientProof(phone);

  await phone.getByRole('button', { name: 'Export PDF' }).click();
  await phone
    .getByRole('button', { name: 'Share PDF' })
    .click({ timeout: 30_000 });

  const file = await phone.waitForSharedFile();
  expect(file.name).toMatch(/^evidence-harbor-point-offices-.+\.pdf$/);
  expect(file.content.toString('latin1')).toMatch(/^%PDF-[^]*\/DCTDecode/);
});

test('a client sees the approved photo until the link is revoked', async ({
  company,
  openPhone,
  page: clientPage,
}) => {
  await addReviewedTask(company, 'approved');
  const phone = await openPhone(company.manager);
  await openClientProof(phone);
  await phone.getByRole('button', { name: 'Share link' }).click();
  const url = (await phone.waitForSharedText()).split(' ').at(-1)!;
  await clientPage.goto(url);
  const photo = clientPage.getByRole('img', { name: 'Level 2 washrooms' });
  await expect(photo).toHaveJSProperty('naturalHeight', 480);

  await phone.getByRole('button', { name: 'Revoke the link' }).click();
  await phone.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(
    phone.getByText('Links that you share appear here'),
  ).toBeVisible();
  await clientPage.reload();

  await expect(
    clientPage.getByText('This link is no longer available'),
  ).toBeVisible();
});

test('R2: an archived site stays in the site filter with its figures', async ({
  company,
  openPhone,
}) => {
  await addReviewedTask(company, 'approved');
  await company.owner.pushOperation(
    'site',
    'update',
    { archived: true },
    company.site.id,
  );
  const phone = await openPhone(company.owner);
  await openReports(phone);

  await phone.getByRole('button', { name: 'All sites' }).click();
  await phone.getByRole('radio', { name: company.site.name }).click();

  await expect(
    phone.getByRole('button', { name: company.site.name }),
  ).toBeVisible();
  await expect(
    phone.getByRole('img', { name: 'Approval rate: 100%' }),
  ).toBeVisible();
});

test('the report loads by itself when the connection returns', async ({
  company,
  openPhone,
}) => {
  await addReviewedTask(company, 'approved');
  const phone = await openPhone(company.manager);
  await phone.setAirplaneMode(true);
  await openReports(phone);
  await expect(phone.getByText('Reports need a connection')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(
    phone.getByRole('img', { name: 'Approval rate: 100%' }),
  ).toBeVisible();
});
