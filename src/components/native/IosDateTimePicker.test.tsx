import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const props = {
  mode: 'date',
  value: '2027-01-12',
  title: 'Due date',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
} as const;

function selectDate(date: Date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(<IosDateTimePicker {...props} />);
});

afterEach(() => jest.useRealTimers());

it('confirms the initial value when the spinner is untouched', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-01-12');
});

it('confirms the last selected value on Done', () => {
  selectDate(new Date(2027, 0, 13, 12));
  selectDate(new Date(2027, 1, 3, 12));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm.mock.calls).toEqual([['2027-02-03']]);
});

it('discards the selection on Close', () => {
  selectDate(new Date(2027, 1, 3, 12));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
