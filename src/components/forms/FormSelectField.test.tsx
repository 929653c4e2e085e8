import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { FormMultiSelectField } from './FormMultiSelectField';
import { FormSelectField } from './FormSelectField';

jest.useFakeTimers();

const OPTIONS = [
  'Ana',
  'Bo',
  'Cy',
  'Dana',
  'Eli',
  'Flo',
  'Gus',
  'Hana',
  'José',
].map(name => ({ value: name.toLowerCase(), label: name }));

function AssignmentForm() {
  const { control } = useForm({
    defaultValues: { lead: 'ana', team: ['ana', 'bo'] },
  });
  return (
    <>
      <FormSelectField
        control={control}
        name="lead"
        label="Lead"
        options={OPTIONS}
      />
      <FormMultiSelectField
        control={control}
        name="team"
        label="Team"
        options={OPTIONS}
      />
    </>
  );
}

function openSheet(fieldName: string) {
  render(<AssignmentForm />);
  fireEvent.press(screen.getByRole('button', { name: fieldName }));
}

test('selecting an option sets the value and closes the sheet', () => {
  openSheet('Lead: Ana');

  fireEvent.press(screen.getByRole('radio', { name: 'Dana' }));

  expect(screen.getByRole('button', { name: 'Lead: Dana' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});

test('search ignores case, diacritics and surrounding spaces', () => {
  openSheet('Lead: Ana');

  fireEvent.changeText(screen.getByLabelText('Search'), ' JOSE ');

  expect(screen.getByRole('radio')).toHaveTextContent('José');
});

test('closing a multiple selection keeps the toggled options', () => {
  openSheet('Team: Ana, Bo');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Ana' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Cy' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(
    screen.getByRole('button', { name: 'Team: Bo, Cy' }),
  ).toBeOnTheScreen();
});
