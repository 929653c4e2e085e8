import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { openTab } from '../../../dev/testing/open-tab';
import { renderApp } from '../../../dev/testing/render-app';
import { buildTask } from '../../../dev/testing/rows';
import { openPreferencesFile } from '../../services/preferences/preferences';

async function pressText(text: string) {
  await fireEventAsync.press(await screen.findByText(text));
}

test('Staff see neither People nor Subscription', async () => {
  await renderApp();

  await openTab('Settings');

  await screen.findByText('My hours');
  expect(screen.queryByText(/^(People|Subscription)$/)).toBeNull();
});

test('sign-out counts a draft as unsent work', async () => {
  const task = buildTask();
  await renderApp({ rows: { tasks: [task] } });
  await pressText(task.title);
  await pressText('Take photo 1');
  await screen.findByLabelText(/^Remove photo 1/);
  fireEvent.press(screen.getByLabelText('Back'));
  await openTab('Settings');

  await pressText('Sign out');

  expect(screen.getByText(/^1 item hasn't been sent/)).toBeOnTheScreen();
});

test('the chosen appearance is saved on the phone', async () => {
  const { services } = await renderApp();
  await openTab('Settings');

  await pressText('Appearance');
  await pressText('Light');

  const file = openPreferencesFile(services.files);
  await waitFor(async () =>
    expect(await file.read()).toMatchObject({ appearance: 'light' }),
  );
});

test('offline, Account says that it needs a connection', async () => {
  const { controls } = await renderApp();
  act(() => controls.update({ isAirplaneMode: true }));
  await openTab('Settings');

  await pressText('Account');

  expect(
    await screen.findByText(/account needs a connection/),
  ).toBeOnTheScreen();
});
