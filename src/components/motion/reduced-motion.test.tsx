import {
  act,
  renderHook,
  renderHookAsync,
} from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { durationsMs } from '../../themes/tokens';
import { useEntranceProgress } from './useEntranceProgress';
import { usePressScale } from './usePressScale';
import { useReducedMotion } from './useReducedMotion';

jest.useFakeTimers();
const timing = jest.spyOn(Animated, 'timing');

async function setReducedMotion(isEnabled: boolean) {
  jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockResolvedValue(isEnabled);
  renderHook(useReducedMotion);
  await act(async () => {});
  timing.mockClear();
}

function listDurations() {
  return timing.mock.calls.map(([, config]) => config.duration);
}

test.each([
  { isReduced: false, expectedDurations: [durationsMs.medium] },
  { isReduced: true, expectedDurations: [0] },
])(
  'an entrance lasts $expectedDurations ms when isReduced is $isReduced',
  async ({ isReduced, expectedDurations }) => {
    await setReducedMotion(isReduced);

    renderHook(useEntranceProgress);

    expect(listDurations()).toEqual(expectedDurations);
  },
);

test.each([
  { isReduced: false, expectedDurations: [durationsMs.press] },
  { isReduced: true, expectedDurations: [] },
])(
  'a press animates for $expectedDurations ms when isReduced is $isReduced',
  async ({ isReduced, expectedDurations }) => {
    await setReducedMotion(isReduced);
    const { result } = renderHook(usePressScale);

    result.current.pressHandlers.onPressIn();

    expect(listDurations()).toEqual(expectedDurations);
  },
);

test('follows a change of the setting while mounted', async () => {
  await setReducedMotion(false);
  const { result } = await renderHookAsync(useReducedMotion);
  const [, listener] = jest.mocked(AccessibilityInfo.addEventListener).mock
    .lastCall as unknown as [string, (isEnabled: boolean) => void];

  act(() => listener(true));

  expect(result.current).toBe(true);
});
