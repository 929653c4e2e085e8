import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab } from '../../../dev/testing/open-tab';
import { renderApp } from '../../../dev/testing/render-app';
import {
  buildFigures,
  buildReportSummary,
} from '../../../dev/testing/report-rows';
import { MANAGER, STAFF } from '../../../dev/testing/rows';
import { i18n } from '../../i18n/i18n';

async function openReports(summary = buildReportSummary()) {
  const phone = await renderApp({ member: MANAGER });
  phone.server.replies.set('/reports/summary', { status: 200, data: summary });
  await openTab('Reports');
  await screen.findByText('Proof for a client');
  return phone;
}

test('describes each day of the chart to a screen reader', async () => {
  await openReports();

  expect(
    screen.getByLabelText('Tue, 1 Dec: 3 approved, 1 rejected, 0 pending'),
  ).toBeOnTheScreen();
});

test('shows a dash for the approval rate when nothing was reviewed', async () => {
  await openReports(
    buildReportSummary({ totals: buildFigures({ approvalPercent: null }) }),
  );

  expect(screen.getByLabelText(/nothing reviewed/)).toHaveTextContent(/^—/);
});

test('says that a finished month without issues is ready for payroll', async () => {
  await openReports();

  expect(screen.getByText('Ready for payroll')).toBeOnTheScreen();
});

test('does not call a running month ready for payroll', async () => {
  await openReports(buildReportSummary({ hasMonthEnded: false }));

  expect(screen.getByText('This month is still running')).toBeOnTheScreen();
});

test('names the members who have unconfirmed hours', async () => {
  const totals = buildFigures({ unconfirmedCount: 2, unconfirmedHours: 17.5 });
  await openReports(buildReportSummary({ totals }));

  fireEvent.press(screen.getByText('17.5 h from 2 check-ins not confirmed'));

  expect(screen.getByText(STAFF.name)).toBeOnTheScreen();
});

test('warns of an unsynced phone in a month with no recorded work', async () => {
  const unsyncedMembers = [{ id: STAFF.id, name: STAFF.name, syncedAt: null }];

  await openReports(buildReportSummary({ members: [], unsyncedMembers }));

  expect(
    screen.getByText('1 phone not synced since its last shift'),
  ).toBeOnTheScreen();
});

test('keeps the figures and disables the exports when offline', async () => {
  const phone = await openReports();

  act(() => phone.setAirplaneMode(true));

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  expect(screen.getByText('1,284.5')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

test('shows the failure of a CSV export and shares nothing', async () => {
  const phone = await openReports();
  jest.spyOn(phone.services.files.cache, 'downloadFile').mockResolvedValue(503);

  fireEvent.press(screen.getByText('Export CSV'));
  fireEvent.press(screen.getByText('Timesheet'));

  expect(
    await screen.findByText(i18n.t('errors.server_unavailable')),
  ).toBeOnTheScreen();
  expect(phone.share.history.getState().files).toEqual([]);
});
