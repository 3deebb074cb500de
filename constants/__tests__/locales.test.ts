import { readdirSync, readFileSync } from 'node:fs';

import { languages } from '../locales';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
/** A language can spell out these counts: "مكانان" for "2 spots". */
const SPELLED_COUNT_PATTERN = /_(zero|one|two)$/;
const SOURCE_DIRECTORIES = ['app', 'components', 'contexts', 'hooks', 'lib'];

const flattenCatalog = (catalog: object, prefix = ''): [string, string][] =>
  Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );

const removePluralSuffix = (key: string) => key.replace(PLURAL_SUFFIX_PATTERN, '');

const listPlaceholders = (text: string, key: string) =>
  (text.match(/{{.*?}}/g) ?? [])
    .filter((placeholder) => placeholder !== '{{count}}' || !SPELLED_COUNT_PATTERN.test(key))
    .sort();

const englishTexts = new Map(flattenCatalog(languages.en.translation));
const baseKeys = [...new Set([...englishTexts.keys()].map(removePluralSuffix))];

const listRequiredKeys = (language: string) =>
  baseKeys.flatMap((key) => {
    if (englishTexts.has(key)) {
      return key;
    }
    const type = key.endsWith('_ordinal') ? 'ordinal' : 'cardinal';
    const { pluralCategories } = new Intl.PluralRules(language, { type }).resolvedOptions();
    return pluralCategories.map((category) => `${key}_${category}`);
  });

describe.each(Object.entries(languages))('the %s catalog', (language, { translation }) => {
  const entries = flattenCatalog(translation);
  const keys = entries.map(([key]) => key);
  const requiredKeys = listRequiredKeys(language);

  test('has every key, in every plural form of the language', () => {
    expect(requiredKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(keys.filter((key) => !requiredKeys.includes(key))).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatches = entries.filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      return listPlaceholders(text, key).join() !== listPlaceholders(englishText, key).join();
    });

    expect(mismatches).toEqual([]);
  });

  test('uses Western digits', () => {
    expect(entries.filter(([, text]) => /[٠-٩۰-۹]/.test(text))).toEqual([]);
  });
});

test('every key is used by a source file', () => {
  const source = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  )
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('__tests__'))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  // A dotted string literal uses a key and its children. A `${…}` in it matches one segment.
  const keyPatterns = [...source.matchAll(/['`]([a-z]+\.(?:[\w.-]|\$\{.*?\})+)['`]/g)].map(
    ([, literal = '']) => new RegExp(`^${literal.replace(/\$\{.*?\}/g, '[^.]+')}($|\\.|_ordinal)`),
  );

  expect(baseKeys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
