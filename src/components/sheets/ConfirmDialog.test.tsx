import { fireEvent, render, screen } from '@testing-library/react-native';
import { ConfirmDialog } from './ConfirmDialog';

jest.useFakeTimers();

test.each([
  { isLoading: false, expectedCallCount: 1 },
  { isLoading: true, expectedCallCount: 0 },
])(
  'the Android back button calls onCancel $expectedCallCount times when isLoading is $isLoading',
  ({ isLoading, expectedCallCount }) => {
    const onCancel = jest.fn();
    render(
      <ConfirmDialog
        isVisible
        title="Delete site?"
        message="This is permanent."
        confirmLabel="Delete"
        isLoading={isLoading}
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );

    fireEvent(screen.getByLabelText('Delete site?'), 'requestClose');

    expect(onCancel).toHaveBeenCalledTimes(expectedCallCount);
  },
);
