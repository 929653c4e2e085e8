import { fireEvent, screen } from '@testing-library/react-native';
import { openTab } from '../../../dev/testing/open-tab';
import { renderApp } from '../../../dev/testing/render-app';
import {
  buildProofLink,
  buildReportSummary,
} from '../../../dev/testing/report-rows';
import { buildCompany, buildSite, MANAGER } from '../../../dev/testing/rows';
import type { TestPhoneOptions } from '../../../dev/testing/test-phone';

async function openClientProof(options: TestPhoneOptions = {}) {
  const phone = await renderApp({ member: MANAGER, ...options });
  phone.server.replies.set('/reports/summary', {
    status: 200,
    data: buildReportSummary(),
  });
  phone.server.replies.set('/proof-links', {
    status: 200,
    data: [buildProofLink()],
  });
  await openTab('Reports');
  fireEvent.press(await screen.findByText('Proof for a client'));
  await screen.findByText('1 Dec – 31 Dec 2026');
  return phone;
}

test('asks for a site when the member has several', async () => {
  await openClientProof({
    rows: { sites: [buildSite({ name: 'Mill Lane' })] },
  });

  fireEvent.press(screen.getByText('Share link'));

  expect(await screen.findByText('Choose a site.')).toBeOnTheScreen();
});

test('offers export and revoke, but no new link, on an expired company', async () => {
  const company = buildCompany({ expiresAt: '2020-01-01T00:00:00Z' });

  await openClientProof({ company });

  expect(screen.queryByText('Share link')).toBeNull();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
  expect(
    screen.getByRole('button', { name: /^Revoke the link/ }),
  ).toBeEnabled();
});

test('explains the photo limit when the server refuses an evidence PDF', async () => {
  const phone = await openClientProof();
  jest.spyOn(phone.services.files.cache, 'downloadFile').mockResolvedValue(422);

  fireEvent.press(screen.getByRole('button', { name: 'Export PDF' }));

  expect(await screen.findByText(/more than 600 photos/)).toBeOnTheScreen();
});
