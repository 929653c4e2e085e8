/** The rules of the fields that sign-in, sign-up and Account share. */
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { isEmail } from '../../utils/emails';

export const CODE_LENGTH = 8;

const MAX_NAME_LENGTH = 100;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export function buildEmailSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .toLowerCase()
    .refine(isEmail, t('auth.validation.email'));
}

export function buildNameSchema(
  t: TFunction,
  emptyMessage: string = t('auth.validation.name'),
): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_NAME_LENGTH, t('auth.validation.nameTooLong'));
}

export function buildPasswordSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .min(1, t('auth.validation.password'))
    .max(MAX_PASSWORD_LENGTH, t('auth.validation.passwordTooLong'));
}

export function buildNewPasswordSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('auth.validation.passwordTooShort'))
    .max(MAX_PASSWORD_LENGTH, t('auth.validation.passwordTooLong'));
}

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
} as const;
