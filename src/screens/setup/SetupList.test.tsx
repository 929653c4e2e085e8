import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/render-app';
import { buildTask, MANAGER, OWNER } from '../../../dev/testing/rows';

const TITLE = 'Set up your company';

test('counts the steps that are done', async () => {
  await renderApp({ member: OWNER });

  expect(screen.getByText('2 of 3 steps done')).toBeOnTheScreen();
});

test('is hidden once every step is done', async () => {
  await renderApp({ member: OWNER, rows: { tasks: [buildTask()] } });

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('is hidden from a Manager', async () => {
  await renderApp({ member: MANAGER });

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('can be dismissed', async () => {
  await renderApp({ member: OWNER });

  fireEvent.press(screen.getByLabelText('Hide the set-up list'));

  expect(screen.queryByText(TITLE)).toBeNull();
});
