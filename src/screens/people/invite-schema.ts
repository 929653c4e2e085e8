import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Schemas } from '../../types/rows';
import { extractEmails, isEmail } from '../../utils/emails';

const MAX_EMAIL_COUNT = 50;

export type InviteValues = Omit<Schemas['NewInvites'], 'emails'> & {
  emails: string;
};

function findEmailsError(t: TFunction, emails: string[]): string | undefined {
  const email = emails.find(candidate => !isEmail(candidate));
  if (emails.length === 0) {
    return t('auth.validation.email');
  }
  if (emails.length > MAX_EMAIL_COUNT) {
    return t('people.invite.tooManyEmails', { limit: MAX_EMAIL_COUNT });
  }
  return email && t('people.invite.invalidEmail', { email });
}

export function buildInviteSchema(
  t: TFunction,
): z.ZodType<Schemas['NewInvites'], InviteValues> {
  return z.object({
    emails: z
      .string()
      .transform(extractEmails)
      .superRefine((emails, context) => {
        const message = findEmailsError(t, emails);
        if (message) {
          context.addIssue(message);
        }
      }),
    role: z.enum(['staff', 'supervisor', 'manager']),
    siteIds: z.array(z.string()),
  });
}
