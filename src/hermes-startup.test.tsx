import '../dev/testing/remove-non-hermes-features';
import '../index';
import {
  act,
  cleanupAsync,
  fireEvent,
  screen,
} from '@testing-library/react-native';
import { renderApp } from '../dev/testing/render-app';
import { buildTask } from '../dev/testing/rows';

// index.js runs for its polyfills. `renderApp` supplies the services.
jest.mock('./native-services', () => ({
  createNativeServices: () =>
    require('../dev/testing/memory-device').createMemoryDevice({})
      .deviceServices,
}));

// The native half of react-native-get-random-values.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const getRandomBase64 = (byteCount: number) =>
    require('node:crypto').randomBytes(byteCount).toString('base64');
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'RNGetRandomValues'
        ? { getRandomBase64 }
        : registry.getEnforcing(name),
  };
});

// Without it, the polyfill assumes a remote debugger and uses Math.random.
Object.assign(globalThis, { RN$Bridgeless: true });

// The modules are reloaded for this file, so the shared set-up cleans up another instance.
afterEach(cleanupAsync);

test('runs without the Node features that a phone lacks', () => {
  expect(globalThis.crypto.randomUUID).toBeUndefined();
  expect(globalThis.structuredClone).toBeUndefined();
  expect(Intl.PluralRules).toBeUndefined();
  expect([].toSorted).toBeUndefined();
});

test('renders singular and plural strings', async () => {
  const task = buildTask({ photosRequired: 2 });
  await renderApp({ rows: { tasks: [task] } });
  fireEvent.press(await screen.findByText(task.title));
  await screen.findByText('Take 2 more photos to submit');

  fireEvent.press(screen.getByText('Take photo 1'));

  expect(
    await screen.findByText('Take 1 more photo to submit'),
  ).toBeOnTheScreen();
});

test('queues a submission offline and sends it on reconnect', async () => {
  const task = buildTask({ photosRequired: 1 });
  const phone = await renderApp({ rows: { tasks: [task] } });
  act(() => phone.setAirplaneMode(true));
  fireEvent.press(await screen.findByText(task.title));
  fireEvent.press(await screen.findByText('Take photo 1'));
  await screen.findByText('Add another photo');

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
  await screen.findAllByText('Offline – 1 items waiting');
  act(() => phone.setAirplaneMode(false));

  await screen.findAllByText(/^Synced/);
  expect(phone.server.photos.size).toBe(1);
  expect(phone.recordedErrors).toEqual([]);
});
