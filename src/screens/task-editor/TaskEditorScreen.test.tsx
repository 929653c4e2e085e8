import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/render-app';
import { buildMember, MANAGER } from '../../../dev/testing/rows';
import { buildTaskSeries } from '../../../dev/testing/schedule-rows';

async function startNewTask() {
  const phone = await renderApp({ member: MANAGER });
  fireEvent.press(screen.getByRole('button', { name: 'New task' }));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Lobby');
  return phone;
}

test('keeps the form when the task cannot be saved', async () => {
  const phone = await startNewTask();
  phone.disk.isFull = true;

  fireEvent.press(screen.getByRole('button', { name: 'Create task' }));

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Lobby')).toBeOnTheScreen();
});

test('asks before discarding a typed title', async () => {
  await startNewTask();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("tells a Manager that a deactivated member's series is paused", async () => {
  const formerMember = buildMember({ active: false });
  const rows = {
    members: [formerMember],
    taskSeries: [buildTaskSeries({ memberId: formerMember.id })],
  };

  await renderApp({ member: MANAGER, rows });

  expect(
    await screen.findByText(/1 repeating task at .* is paused/),
  ).toBeOnTheScreen();
});
