import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/render-app';
import { buildTask } from '../../../dev/testing/rows';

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
