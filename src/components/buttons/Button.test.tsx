import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

test('calls onPress when enabled', () => {
  const onPress = jest.fn();
  render(<Button label="Submit" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores presses while loading', () => {
  const onPress = jest.fn();
  render(<Button label="Submit" onPress={onPress} isLoading />);

  fireEvent.press(screen.getByRole('button', { name: 'Submit', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
