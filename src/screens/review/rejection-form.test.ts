import { i18n } from '../../i18n/i18n';
import { buildRejectionSchema, joinReasons } from './rejection-form';

const schema = buildRejectionSchema(i18n.t);

test.each([
  ['blank text', [], ' \n ', false],
  ['a common reason without text', ['Photo is unclear'], '', true],
  ['300 characters', [], 'a'.repeat(300), true],
  [
    'over 300 characters in total',
    ['Photo is unclear'],
    'a'.repeat(290),
    false,
  ],
])('validates %s', (_name, commonReasons, text, expected) => {
  expect(schema.safeParse({ commonReasons, text }).success).toBe(expected);
});

test('joins the common reasons and the trimmed text as sentences', () => {
  const values = {
    commonReasons: ['Photo is unclear'],
    text: ' Use the light ',
  };

  expect(joinReasons(values)).toBe('Photo is unclear. Use the light');
});
