import { SITE } from '../../../dev/testing/rows';
import { i18n } from '../../i18n/i18n';
import {
  buildSiteFormInput,
  buildSiteUpdate,
  createSiteSchema,
  parseRadius,
} from './site-form';

const schema = createSiteSchema(i18n.t);

test.each([
  ['50', 50],
  [' 150 m', 150],
  ['1,000', 1000],
  ['49', null],
  ['1001', null],
  ['', null],
  ['1e2', null],
])('parses the radius %j as %s', (text, expected) => {
  expect(parseRadius(text)).toBe(expected);
});

test('reports an address typed as the pin on the pin field', () => {
  const { error } = schema.safeParse({
    ...buildSiteFormInput(SITE, []),
    pin: '40 Wharf Road',
  });

  expect(error?.issues).toMatchObject([
    { path: ['pin'], message: i18n.t('sites.editor.pinInvalid') },
  ]);
});

test('an update holds only the changed fields and assignments', () => {
  const original = buildSiteFormInput(SITE, ['kept', 'removed']);
  const edited = { ...original, radiusM: '200', memberIds: ['kept', 'added'] };

  const update = buildSiteUpdate(
    SITE.id,
    schema.parse(original),
    schema.parse(edited),
  );

  expect(update).toHaveProperty('payload', {
    radiusM: 200,
    addedMemberIds: ['added'],
    removedMemberIds: ['removed'],
  });
});
