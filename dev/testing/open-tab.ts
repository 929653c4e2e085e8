import { act, fireEvent, screen } from '@testing-library/react-native';

/** The mocked animation, and then React Navigation's delay before it updates its state. */
const TRANSITION_DELAYS_MS = [16, 32];

/** Presses a tab, and waits inside `act` until its transition has ended. */
export async function openTab(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  for (const delayMs of TRANSITION_DELAYS_MS) {
    await act(() => new Promise<void>(resolve => setTimeout(resolve, delayMs)));
  }
}
