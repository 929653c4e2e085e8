import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from './FormTextField';

const schema = z.object({ password: z.string().min(8, 'Too short.') });

function PasswordForm() {
  const { control } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
  });
  return (
    <FormTextField
      control={control}
      name="password"
      label="Password"
      isSecure
    />
  );
}

test("shows the schema's message for an invalid value", async () => {
  render(<PasswordForm />);

  fireEvent.changeText(screen.getByLabelText('Password'), 'abc');

  expect(await screen.findByRole('alert')).toHaveTextContent('Too short.');
});

test('reveals a secure value when Show password is pressed', () => {
  render(<PasswordForm />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
