import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  mode: 'time',
  value: '21:30',
  title: 'Due time',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
} as const;

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function selectTime(hours: number, minutes: number) {
  const date = new Date(2020, 0, 15, hours, minutes);
  getDialogOptions()?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );
}

beforeEach(() => jest.clearAllMocks());

it('opens the dialog at the given value', () => {
  render(<AndroidDateTimePicker {...props} />);

  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    value: new Date(2020, 0, 15, 21, 30),
  });
});

it('does not reopen the dialog when a callback changes', () => {
  const { rerender } = render(<AndroidDateTimePicker {...props} />);

  rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the selected value to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  const { rerender } = render(<AndroidDateTimePicker {...props} />);
  rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);

  selectTime(6, 5);

  expect(onConfirm).toHaveBeenCalledWith('06:05');
});

it('calls only the first callback that the dialog reports', () => {
  render(<AndroidDateTimePicker {...props} />);

  getDialogOptions()?.onDismiss?.();
  selectTime(6, 5);

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

it('calls onDismiss when the dialog cannot open', () => {
  render(<AndroidDateTimePicker {...props} />);

  getDialogOptions()?.onError?.(new Error('No activity'));

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('closes an open dialog on unmount', () => {
  const { unmount } = render(<AndroidDateTimePicker {...props} />);

  unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
