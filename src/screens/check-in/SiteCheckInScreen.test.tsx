import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildCheckIn,
  buildCurrentShift,
  getTimeAgo,
} from '../../../dev/testing/attendance-rows';
import { openTab } from '../../../dev/testing/open-tab';
import { renderApp } from '../../../dev/testing/render-app';
import { buildCompany } from '../../../dev/testing/rows';
import type { TestPhoneOptions } from '../../../dev/testing/test-phone';

async function openCheckInTab(options: TestPhoneOptions = {}) {
  const phone = await renderApp(options);
  await openTab('Check-in');
  await screen.findByText('Inside the site');
  return phone;
}

test('A9: checks out after the location permission is revoked', async () => {
  const phone = await openCheckInTab({ rows: { checkIns: [buildCheckIn()] } });
  act(() => phone.controls.update({ position: 'denied' }));

  fireEvent.press(screen.getByRole('button', { name: 'Check out' }));

  await waitFor(() =>
    expect(phone.server.appliedOperations).toMatchObject([
      { operation: { op: 'update', payload: { fix: null } } },
    ]),
  );
});

test('stays checked out and says why when the tap cannot be saved', async () => {
  const phone = await openCheckInTab();
  phone.disk.isFull = true;

  fireEvent.press(screen.getByRole('button', { name: 'Check in' }));

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('Not checked in')).toBeOnTheScreen();
});

test('asks when the member left, and suggests the end of their shift', async () => {
  const shift = buildCurrentShift({
    startsAt: getTimeAgo(20),
    endsAt: getTimeAgo(17),
  });
  const phone = await renderApp({
    rows: {
      checkIns: [buildCheckIn({ inAt: shift.startsAt })],
      shifts: [shift],
    },
  });
  await openTab('Check-in');

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  const outAt = expect.stringContaining(
    shift.endsAt.slice(0, 'YYYY-MM-DDTHH:mm'.length),
  );
  await waitFor(() =>
    expect(phone.server.appliedOperations).toMatchObject([
      { operation: { entity: 'checkOutEstimate', payload: { outAt } } },
    ]),
  );
});

describe('on an expired company', () => {
  const company = buildCompany({
    trialEndsAt: getTimeAgo(0.5),
    expiresAt: getTimeAgo(0.5),
  });

  test('hides Check in', async () => {
    await openCheckInTab({ company });

    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
  });

  test('keeps Check out', async () => {
    await openCheckInTab({ company, rows: { checkIns: [buildCheckIn()] } });

    expect(screen.getByRole('button', { name: 'Check out' })).toBeEnabled();
  });
});
