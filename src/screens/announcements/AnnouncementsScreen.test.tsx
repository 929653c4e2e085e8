import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAnnouncement } from '../../../dev/testing/billing-rows';
import { openTab } from '../../../dev/testing/open-tab';
import { renderApp } from '../../../dev/testing/render-app';
import { MANAGER } from '../../../dev/testing/rows';

const announcement = buildAnnouncement();

async function openComposer() {
  const phone = await renderApp({ member: MANAGER });
  await openTab(/^Announcements/);
  fireEvent.press(await screen.findByText('Write an announcement'));
  await screen.findByLabelText('Title');
  return phone;
}

test('counts unread announcements in the tab', async () => {
  const readAnnouncement = buildAnnouncement();

  await renderApp({
    rows: {
      announcements: [announcement, readAnnouncement],
      announcementReads: [{ id: 'read', announcementId: readAnnouncement.id }],
    },
  });

  expect(
    screen.getByRole('tab', { name: 'Announcements, 1 new' }),
  ).toBeOnTheScreen();
});

test('sends one read when an unread announcement opens', async () => {
  const { server } = await renderApp({
    rows: { announcements: [announcement] },
  });
  await openTab(/^Announcements/);

  fireEvent.press(await screen.findByText(announcement.title));

  await waitFor(() =>
    expect(server.appliedOperations).toMatchObject([
      { operation: { entityId: announcement.id, payload: { isRead: true } } },
    ]),
  );
});

test('blocks a blank announcement', async () => {
  await openComposer();
  fireEvent.changeText(screen.getByLabelText('Title'), '   ');

  fireEvent.press(screen.getByText('Send to everyone'));

  expect(await screen.findByText('Give it a title.')).toBeOnTheScreen();
});

test('keeps the text and says why when the storage is full', async () => {
  const phone = await openComposer();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Holiday hours');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Closed on Monday.');
  phone.disk.isFull = true;

  fireEvent.press(screen.getByText('Send to everyone'));

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Closed on Monday.')).toBeOnTheScreen();
});

test('offers the notification permission in the feed after the primer is declined', async () => {
  const phone = await renderApp();
  act(() =>
    phone.controls.update({ unrequestedPermissions: ['notifications'] }),
  );
  await openTab(/^Announcements/);
  fireEvent.press(await screen.findByText('Not now'));

  fireEvent.press(screen.getByText('Turn on'));

  await waitFor(() =>
    expect(phone.controls.getState().unrequestedPermissions).toEqual([]),
  );
});
