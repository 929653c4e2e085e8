import { act, fireEvent, screen } from '@testing-library/react-native';
import { PLANS } from '../../../dev/testing/billing-rows';
import { createErrorReply } from '../../../dev/testing/memory-server';
import { renderApp } from '../../../dev/testing/render-app';
import { buildCompany, MANAGER, OWNER } from '../../../dev/testing/rows';
import { DAY_MS, toIsoString } from '../../utils/dates';

function buildPastDueCompany() {
  return buildCompany({
    planId: 'team',
    paidUntil: toIsoString(Date.now() - 4 * DAY_MS),
    expiresAt: toIsoString(Date.now() + 10 * DAY_MS),
  });
}

async function renderPastDueOwner() {
  const phone = await renderApp({
    member: OWNER,
    company: buildPastDueCompany(),
  });
  phone.server.replies.set('/subscription/plans', { status: 200, data: PLANS });
  phone.server.replies.set('/subscription', {
    status: 200,
    data: {
      subscriptionStatus: 'past_due',
      planId: 'team',
      seatLimit: 30,
      usedSeatCount: 12,
      pendingOrder: null,
    },
  });
  return phone;
}

function pressBanner() {
  fireEvent.press(screen.getByText(/read-only in 10 days/));
}

test('hides the past-due banner from a Manager', async () => {
  await renderApp({ member: MANAGER, company: buildPastDueCompany() });

  expect(screen.queryByText(/Payment is overdue/)).toBeNull();
});

test('disables a plan that is smaller than the team', async () => {
  await renderPastDueOwner();

  pressBanner();

  expect(await screen.findByRole('radio', { name: /Crew/ })).toBeDisabled();
});

test('keeps the last known status offline', async () => {
  const phone = await renderPastDueOwner();
  act(() => phone.setAirplaneMode(true));

  pressBanner();

  expect(await screen.findByText(/last known status/)).toBeOnTheScreen();
  expect(screen.getByText('Past due')).toBeOnTheScreen();
});

test('shows a refused order in the checkout', async () => {
  const { server } = await renderPastDueOwner();
  server.replies.set(
    '/subscription/order',
    createErrorReply(409, 'plan_too_small'),
  );
  pressBanner();
  fireEvent.press(await screen.findByText('Renew Team'));

  fireEvent.press(screen.getByText('Place order'));

  expect(await screen.findByText(/Choose a larger plan/)).toBeOnTheScreen();
});

test('says when there is no purchase to restore', async () => {
  await renderPastDueOwner();
  pressBanner();

  fireEvent.press(await screen.findByText('Restore purchases'));

  expect(await screen.findByText(/no paid plan to restore/)).toBeOnTheScreen();
});
