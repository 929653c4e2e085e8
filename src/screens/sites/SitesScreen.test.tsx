import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildCurrentShift,
  buildShiftAlert,
  getTimeAgo,
} from '../../../dev/testing/attendance-rows';
import { openTab } from '../../../dev/testing/open-tab';
import { renderApp } from '../../../dev/testing/render-app';
import { buildCompany, MANAGER, SITE } from '../../../dev/testing/rows';
import type { TestPhoneOptions } from '../../../dev/testing/test-phone';

async function openSitesTab(options: TestPhoneOptions = {}) {
  const phone = await renderApp({ member: MANAGER, ...options });
  await openTab('Sites');
  await screen.findByText('Not in yet');
  return phone;
}

async function openSiteEditor() {
  const phone = await openSitesTab();
  fireEvent.press(screen.getByRole('button', { name: 'Add site' }));
  await screen.findByText('New site');
  return phone;
}

test('takes the pin from the current location', async () => {
  await openSiteEditor();

  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(
    await screen.findByDisplayValue('40.703516, -74.017'),
  ).toBeOnTheScreen();
});

test('does not take an imprecise location as the pin', async () => {
  const phone = await openSiteEditor();
  act(() => phone.controls.update({ position: 'imprecise' }));

  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(await screen.findByText(/only accurate to 3 km/)).toBeOnTheScreen();
});

test('archives a site after a confirmation', async () => {
  const phone = await openSitesTab();
  fireEvent.press(await screen.findByText(SITE.name));
  fireEvent.press(await screen.findByRole('button', { name: 'Edit site' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Archive site' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Archive' }));

  await waitFor(() =>
    expect(phone.server.appliedOperations).toMatchObject([
      { operation: { payload: { archived: true } } },
    ]),
  );
});

test("shows the phone's last sync with an alert", async () => {
  const shift = buildCurrentShift();
  await openSitesTab({
    rows: { shifts: [shift], shiftAlerts: [buildShiftAlert(shift)] },
  });

  fireEvent.press(await screen.findByText(/^No check-in yet · due/));

  expect(await screen.findByText(/^Phone last synced/)).toBeOnTheScreen();
});

test('hides Add site on an expired company', async () => {
  await openSitesTab({
    company: buildCompany({
      trialEndsAt: getTimeAgo(1),
      expiresAt: getTimeAgo(1),
    }),
  });

  expect(screen.queryByRole('button', { name: 'Add site' })).toBeNull();
});
