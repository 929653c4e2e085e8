import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import {
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
} from './test-phone';

const STARTUP_TIMEOUT_MS = 20_000;

/** Renders the whole app on a new test phone, and waits for its first sync. */
export async function renderApp(
  options: TestPhoneOptions = {},
): Promise<TestPhone> {
  const phone = await createTestPhone(options);
  render(<App services={phone.services} />);
  if (options.member !== null) {
    await screen.findAllByText(/^Synced/, {}, { timeout: STARTUP_TIMEOUT_MS });
  }
  return phone;
}
