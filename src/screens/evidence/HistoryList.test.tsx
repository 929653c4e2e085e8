import { fireEvent, screen } from '@testing-library/react-native';
import { openTab } from '../../../dev/testing/open-tab';
import { renderApp } from '../../../dev/testing/render-app';
import {
  buildSubmission,
  buildTask,
  SUPERVISOR,
} from '../../../dev/testing/rows';
import type { Outcome } from '../../../dev/testing/memory-server';

const entry = {
  ...buildSubmission(buildTask({ title: 'Lobby', siteId: 'former-site' })),
  siteName: 'Old Mill',
  timeZone: 'Asia/Tokyo',
  capturedAt: '2024-03-01T20:00:00Z',
};

function buildPageReply(entries: object[], nextCursor: string | null = null) {
  return { status: 200, data: { entries, nextCursor } };
}

async function openHistory(...outcomes: Outcome[]) {
  const phone = await renderApp({ member: SUPERVISOR });
  phone.server.script('/evidence', ...outcomes);
  await openTab(/^Review/);
  fireEvent.press(await screen.findByText('History'));
}

test('shows an entry with its own site name and zone when the site is not cached', async () => {
  await openHistory(buildPageReply([entry]));

  expect(await screen.findByText('Ana Ruiz · Old Mill')).toBeOnTheScreen();
  expect(screen.getByText('· 05:00')).toBeOnTheScreen();
  expect(screen.getByText('Sat, 2 Mar 2024')).toBeOnTheScreen();
});

test('loads the first page on Retry after a server error', async () => {
  await openHistory({ status: 500 }, buildPageReply([entry]));

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText('Lobby')).toBeOnTheScreen();
});

test('shows the empty state when the first page has no entries', async () => {
  await openHistory(buildPageReply([]));

  expect(await screen.findByText('No submissions yet')).toBeOnTheScreen();
});
