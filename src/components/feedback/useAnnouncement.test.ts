import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('announces once when two components show the same message', () => {
  renderHook(() => {
    useAnnouncement('Offline');
    useAnnouncement('Offline');
  });

  expect(announce.mock.calls).toEqual([['Offline']]);
});

test('announces a message again after it has disappeared', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: 'Offline' });

  rerender(undefined);
  rerender('Offline');

  expect(announce.mock.calls).toEqual([['Offline'], ['Offline']]);
});
