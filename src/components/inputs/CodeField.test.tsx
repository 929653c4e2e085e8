import { fireEvent, render, screen } from '@testing-library/react-native';
import { CodeField } from './CodeField';

test.each(['ab12-cd34', ' AB12 CD34\n', 'ab12cd34ef'])(
  'normalizes the pasted text %j',
  text => {
    const onChange = jest.fn();
    render(
      <CodeField
        label="Code"
        length={8}
        onChange={onChange}
        autoFocus={false}
      />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onChange.mock.calls).toEqual([['AB12CD34']]);
  },
);

test('clears the cells when value becomes empty', () => {
  const props = {
    label: 'Code',
    length: 8,
    onChange: jest.fn(),
    autoFocus: false,
  };
  render(<CodeField {...props} value="AB12" />);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('AB12');

  screen.rerender(<CodeField {...props} value="" />);

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});
