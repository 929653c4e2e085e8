import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ToastProvider } from './ToastProvider';
import { useToast } from './useToast';

jest.useFakeTimers();

function renderToast(message: string) {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  act(() => result.current.showToast({ message }));
  return result.current;
}

test('announces the message to screen readers', () => {
  renderToast('Task saved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Task saved',
  );
});

test('removes the toast after its duration', () => {
  renderToast('Saved');
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('restarts the timeout for a second toast', () => {
  const { showToast } = renderToast('Saved');
  act(() => jest.advanceTimersByTime(2000));

  act(() => showToast({ message: 'Sent' }));
  act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});
