import { i18n } from './i18n';

const RUSSIAN_PLURAL_FORMS = ['one', 'few', 'many', 'other'];
const PLURAL_SUFFIX = /_(?:one|few|many|other)$/;

function flattenMessages(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenMessages(child, `${path}/${key}`));
}

test('every message with a count has all the Russian plural forms', () => {
  const messages = new Map(flattenMessages(i18n.getDataByLanguage('ru')));
  const expectedKeys = [...messages]
    .filter(([key, text]) => PLURAL_SUFFIX.test(key) || text.includes('{{count}}'))
    .flatMap(([key]) =>
      RUSSIAN_PLURAL_FORMS.map((form) => `${key.replace(PLURAL_SUFFIX, '')}_${form}`),
    );

  expect(expectedKeys).toContain('/cart/packCount_many');
  expect(expectedKeys.filter((key) => !messages.has(key))).toEqual([]);
});

test.each([
  [1, '1 упаковка'],
  [3, '3 упаковки'],
  [11, '11 упаковок'],
  [21, '21 упаковка'],
])('a count of %i reads «%s»', (count, expectedText) => {
  expect(i18n.t('cart:packCount', { count })).toBe(expectedText);
});
