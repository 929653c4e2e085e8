import type { TFunction } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import type { JSX } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  FormTextField,
  type FormFieldProps,
} from '../../components/forms/FormTextField';
import { buildPasswordSchema } from '../auth/account-fields';
import type { AccountProps } from './AccountGate';

/** Its output is null when the account needs no password to confirm an action. */
export function buildCurrentPasswordSchema(
  t: TFunction,
  account: AccountProps['account'],
): z.ZodType<string | null, string> {
  return account.isPasswordRequired
    ? buildPasswordSchema(t)
    : z.string().transform(() => null);
}

export function CurrentPasswordField<TValues extends FieldValues, TOutput>({
  account,
  ...fieldProps
}: AccountProps & FormFieldProps<TValues, TOutput>): JSX.Element | null {
  const { t } = useTranslation();
  return account.isPasswordRequired ? (
    <FormTextField
      {...fieldProps}
      label={t('settings.password.current')}
      hint={t('settings.password.forgotHint')}
      icon={Lock}
      isSecure
      autoComplete="current-password"
    />
  ) : null;
}
