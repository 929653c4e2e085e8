import { i18n } from '../../i18n/i18n';
import { buildInviteSchema } from './invite-schema';

function getEmailsError(emails: string) {
  const values = { emails, role: 'staff', siteIds: [] };
  return buildInviteSchema(i18n.t).safeParse(values).error?.issues[0]?.message;
}

function buildEmailList(count: number) {
  return Array.from(
    { length: count },
    (_, index) => `crew${index}@example.com`,
  ).join('\n');
}

test('names the invalid email of a list', () => {
  expect(getEmailsError('ana@example.com, ben@example')).toContain(
    '“ben@example”',
  );
});

test('refuses text without an email', () => {
  expect(getEmailsError('Ana Ruiz')).toMatch(/^Enter an email/);
});

test('accepts 50 emails and refuses 51', () => {
  expect(getEmailsError(buildEmailList(50))).toBeUndefined();
  expect(getEmailsError(buildEmailList(51))).toMatch(/up to 50/);
});
