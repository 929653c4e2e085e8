import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/testing/memory-server';
import { getTimeAgo } from '../../../dev/testing/attendance-rows';
import { renderApp } from '../../../dev/testing/render-app';
import { buildCompany, buildTask } from '../../../dev/testing/rows';

const task = buildTask({ photosRequired: 1 });

async function openTask() {
  const phone = await renderApp({ rows: { tasks: [task] } });
  fireEvent.press(await screen.findByText(task.title));
  await screen.findByText('Photo proof');
  return phone;
}

async function takePhoto() {
  fireEvent.press(await screen.findByText('Take photo 1'));
  await screen.findByText('Add another photo');
}

test('keeps Submit disabled and offers Settings when the camera is denied', async () => {
  const phone = await openTask();
  act(() => phone.controls.update({ isCameraDenied: true }));

  fireEvent.press(screen.getByText('Take photo 1'));

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('S7: says that the storage is full when Submit cannot be saved', async () => {
  const phone = await openTask();
  await takePhoto();
  phone.disk.isFull = true;

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('S12: still submits a draft whose task was given to someone else', async () => {
  const phone = await openTask();
  await takePhoto();
  phone.server.removeFromScope(task.id);
  act(() => phone.socket.emitEvent('sync:changed'));
  await screen.findByText(/You can still submit/);

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  await screen.findByText('Submitted for review');
  expect(phone.server.appliedOperations).toMatchObject([
    { operation: { payload: { taskId: task.id } } },
  ]);
});

test('says that the storage is full when the note cannot be saved', async () => {
  const phone = await openTask();
  phone.disk.isFull = true;

  fireEvent.changeText(screen.getByLabelText('Note'), 'Tap 2 drips');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('submits with the last fix after a visit to the photo viewer without GPS', async () => {
  const phone = await openTask();
  await takePhoto();
  fireEvent.press(screen.getByLabelText('Photo 1 of 1'));
  act(() => phone.controls.update({ position: 'unavailable' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Submit' }));

  await screen.findByText('In review');
  expect(phone.server.appliedOperations).toMatchObject([
    { operation: { payload: { fix: { accuracyM: 12 } } } },
  ]);
});

test('leads from a task with a refused submission to the Sync screen', async () => {
  const phone = await openTask();
  await takePhoto();
  phone.server.script('/photos', createErrorReply(422, 'invalid_photo'));
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  fireEvent.press(await screen.findByText('Tap to fix'));
  fireEvent.press(await screen.findByText('Retry or discard'));

  expect(await screen.findByText('Not accepted')).toBeOnTheScreen();
});

test("still shows a draft's photo after the company becomes read-only", async () => {
  const phone = await openTask();
  await takePhoto();

  phone.server.database.putRows({
    companies: [buildCompany({ expiresAt: getTimeAgo(1) })],
  });
  act(() => phone.socket.emitEvent('sync:changed'));

  await screen.findByText('Your draft');
  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('lists a draft on the Sync screen', async () => {
  await openTask();
  await takePhoto();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  fireEvent.press(await screen.findByText(/^Synced/));

  expect(
    await screen.findByText('Started, not yet submitted'),
  ).toBeOnTheScreen();
});
