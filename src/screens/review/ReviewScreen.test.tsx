import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab } from '../../../dev/testing/open-tab';
import { renderApp } from '../../../dev/testing/render-app';
import {
  buildCompany,
  buildSubmission,
  buildTask,
  MANAGER,
  SUPERVISOR,
} from '../../../dev/testing/rows';
import type { TestPhoneOptions } from '../../../dev/testing/test-phone';
import type { Submission } from '../../types/rows';

const lobbyTask = buildTask({ title: 'Lobby', instructions: 'Mop last.' });
const lobby = buildSubmission(lobbyTask, {
  capturedAt: '2027-01-05T21:00:00Z',
});
const kitchen = buildSubmission(buildTask({ title: 'Kitchen' }), {
  capturedAt: '2027-01-05T22:00:00Z',
});

async function openQueue(
  submissions: Submission[],
  options: TestPhoneOptions = {},
) {
  const phone = await renderApp({
    member: SUPERVISOR,
    rows: { submissions },
    ...options,
  });
  await openTab(/^Review/);
  await screen.findByText('History');
  return phone;
}

async function openViewer(submissions: Submission[]) {
  const phone = await openQueue(submissions, {
    rows: { submissions, tasks: [lobbyTask] },
  });
  fireEvent.press(
    screen.getByRole('button', { name: /Lobby.*Ana Ruiz|Photo of Lobby/ }),
  );
  await screen.findByText(/^1 of \d to review/);
  return phone;
}

test("leaves the reviewer's own submission out of the queue", async () => {
  await openQueue([{ ...lobby, memberId: SUPERVISOR.id }, kitchen]);

  expect(screen.getByText('Pending 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Approve Lobby')).toBeNull();
  expect(screen.getByText(/waiting for another reviewer/)).toBeOnTheScreen();
});

test('hides Approve when the subscription has expired', async () => {
  const company = buildCompany({ expiresAt: '2020-01-01T00:00:00Z' });

  await openQueue([lobby], { company });

  expect(screen.getByText('Lobby')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Approve Lobby')).toBeNull();
});

test('keeps the submission pending when the approval cannot be saved', async () => {
  const phone = await openQueue([lobby]);
  phone.disk.isFull = true;

  fireEvent.press(screen.getByLabelText('Approve Lobby'));

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('Pending 1')).toBeOnTheScreen();
});

test('names the reviewer who decides while the submission is open', async () => {
  const phone = await openViewer([lobby, kitchen]);
  phone.server.database.putRows({
    submissions: [{ ...lobby, status: 'approved', reviewerId: MANAGER.id }],
  });

  act(() => phone.socket.emitEvent('submission:reviewed'));

  expect(await screen.findByText('Approved by Priya Shah')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
});

test('shows the instructions and the earlier rejection in the context sheet', async () => {
  const rejected = buildSubmission(lobbyTask, {
    status: 'rejected',
    reviewerId: MANAGER.id,
    rejectReason: 'Wet floor',
  });
  await openViewer([lobby, rejected]);

  fireEvent.press(screen.getByText('Rejected before: Wet floor'));

  expect(await screen.findByText('Mop last.')).toBeOnTheScreen();
  expect(screen.getByText('Rejected by Priya Shah')).toBeOnTheScreen();
});

test('keeps the typed reason when the Reject sheet is closed and reopened', async () => {
  await openViewer([lobby]);
  fireEvent.press(screen.getByText('Reject'));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Bin is full');

  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(screen.getByText('Reject'));

  expect(await screen.findByDisplayValue('Bin is full')).toBeOnTheScreen();
});

test('hides the details while the photo is enlarged', async () => {
  await openViewer([lobby]);

  fireEvent.press(screen.getByLabelText('Enlarge the photo'));

  expect(screen.queryByRole('heading', { name: 'Lobby' })).toBeNull();
});

test('confirms an approval that is made in the viewer', async () => {
  await openViewer([lobby, kitchen]);

  fireEvent.press(screen.getByText('Approve'));

  expect(await screen.findByText('Approved “Lobby”')).toBeOnTheScreen();
});
