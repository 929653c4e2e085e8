import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatDay } from '../utils/dates';
import { applyLanguage, i18n } from './i18n';
import en from './locales/en.json';
import es from './locales/es.json';

function flattenStrings(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(strings: object) {
  return Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [
      key,
      text.match(/{{.*?}}/g)?.sort(),
    ]),
  );
}

function readSource(): string {
  const root = join(__dirname, '..');
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter(path => /\.tsx?$/.test(path) && !path.includes('.test.'))
    .map(path => readFileSync(join(root, path), 'utf8'))
    .join('\n');
}

afterEach(() => applyLanguage(['en']));

// A key that the source uses but English lacks is a type error.
test('Spanish has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test('the source uses every key', () => {
  const source = readSource();
  const templatePatterns = [
    ...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g),
  ].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );

  const unusedKeys = flattenStrings(en)
    .map(([key]) => key.replace(/_(one|other)$/, ''))
    .filter(
      key =>
        !source.includes(`'${key}'`) &&
        !templatePatterns.some(pattern => pattern.test(key)),
    );

  expect(unusedKeys).toEqual([]);
});

test('the first supported language of the phone sets dates and numbers', async () => {
  await applyLanguage(['pt', 'es', 'en']);

  expect(formatDay('2027-01-12T12:00:00Z', 'UTC')).toBe('mar, 12 ene');
  expect(i18n.t('reports.number', { value: 7.5 })).toBe('7,5');
});
