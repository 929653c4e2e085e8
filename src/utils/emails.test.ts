import { extractEmails, isEmail } from './emails';

test.each([
  ['commas and semicolons', 'ana@example.com, ben@example.com;'],
  ['spreadsheet rows', 'Ana Ruiz\tana@example.com\r\nBen\tben@example.com'],
  ['a mail header', '"Ruiz, Ana" <ana@example.com>, Ben <BEN@example.com>'],
  ['a sentence', 'Add ana@example.com and ben@example.com.'],
  ['duplicates', 'ana@example.com Ana@Example.com ben@example.com'],
])('extractEmails reads %s', (_format, text) => {
  expect(extractEmails(text)).toEqual(['ana@example.com', 'ben@example.com']);
});

test.each(["o'neil+crew@example.co.uk", 'josé@example.com'])(
  'isEmail accepts %s',
  text => {
    expect(isEmail(text)).toBe(true);
  },
);

test.each(['', 'ana', 'ana@example', 'ana@example.', 'a b@example.com'])(
  'isEmail refuses "%s"',
  text => {
    expect(isEmail(text)).toBe(false);
  },
);
