import { createTestSearch } from '@medunitsa/test/support/searchFixtures';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const TRADE_NAMES = [
  'Амоксициллин',
  'Витамин Д3',
  'Глюкофаж',
  'Дюфастон',
  'Ибупрофен',
  'Ксарелто',
  'L-Тироксин',
  'Натрия хлорид',
  'Но-шпа',
  'Нурофен',
  'Нурофен для детей',
  'Парацетамол',
  'Протафан HM',
  'Сальбутамол',
  'Фолиевая кислота',
  'Хлоргексидин',
  'Цефтриаксон',
  'Шиповника плоды',
  'Зелёнка',
];

const search = createTestSearch([
  ...TRADE_NAMES.map((tradeName) => ({ tradeName })),
  { tradeName: 'Аугментин', activeIngredients: 'Амоксициллин+Клавулановая кислота' },
]);

test.each([
  ['another case', '  ПАРАЦ ', 'Парацетамол'],
  ['е for ё', 'зеленка', 'Зелёнка'],
  ['a decomposed ё', 'зеле\u0308нка', 'Зелёнка'],
  ['a missing hyphen', 'ношпа', 'Но-шпа'],
  ['an extra space', 'пара цетамол', 'Парацетамол'],
  ['another word order', 'кислота фолиевая', 'Фолиевая кислота'],
  ['two Latin letters', 'ib', 'Ибупрофен'],
  ['a transliteration', 'tseftriakson', 'Цефтриаксон'],
  ['a Latin name that reads letter for letter', 'Xarelto', 'Ксарелто'],
  ['Latin homoglyphs', 'пapaцeтaмoл', 'Парацетамол'],
  ['Cyrillic homoglyphs', 'протафан нм', 'Протафан HM'],
  ['a Latin letter of the name typed in Cyrillic', 'л тироксин', 'L-Тироксин'],
  ['an ingredient', 'клавулановая', 'Аугментин'],
])('matches %s without a correction', (_, query, tradeName) => {
  expect(search(query)[0]).toMatchObject({ tradeName, isCorrected: false });
});

test.each([
  ['vowels written by ear', 'порацетомол', 'Парацетамол'],
  ['a single consonant for a double', 'амоксицилин', 'Амоксициллин'],
  ['a missing soft sign', 'салбутамол', 'Сальбутамол'],
  ['a missing letter', 'ибупрфен', 'Ибупрофен'],
  ['swapped letters', 'ибупорфен', 'Ибупрофен'],
  ['a wrong letter', 'ибупрлфен', 'Ибупрофен'],
  ['an extra letter', 'ибупролфен', 'Ибупрофен'],
  ['two slips in a long name', 'хлогрексидн', 'Хлоргексидин'],
  ['a misspelt prefix', 'ибупраф', 'Ибупрофен'],
  ['a case ending', 'ибупрофеном', 'Ибупрофен'],
  ['case endings on two words', 'фолиевую кислоту', 'Фолиевая кислота'],
  ['an adjective for a noun', 'детский нурофен', 'Нурофен для детей'],
  ['the Latin layout', 'l.afcnjy', 'Дюфастон'],
  ['a capital typed as shifted punctuation', '{kjhutrcblby', 'Хлоргексидин'],
  ['a Latin name in the Russian layout', 'тгкщаут', 'Нурофен'],
  ['an international spelling', 'chlorhexidine', 'Хлоргексидин'],
  ['a French ending', 'Glucophage', 'Глюкофаж'],
  ['an English acid name', 'folic acid', 'Фолиевая кислота'],
  ['an English salt name', 'sodium chloride', 'Натрия хлорид'],
  ['a name among unrelated words', 'купить нурофен от головы', 'Нурофен'],
])('matches %s as a correction', (_, query, tradeName) => {
  expect(search(query)[0]).toMatchObject({ tradeName, isCorrected: true });
});

test.each(TRADE_NAMES)('puts %s first when it is typed exactly', (tradeName) => {
  expect(search(tradeName)[0].tradeName).toBe(tradeName);
});

test('omits the layout reading («ши») when the transliteration matches', () => {
  expect(search('ib').map(({ tradeName }) => tradeName)).toEqual(['Ибупрофен']);
});

test('marks a name with another letter code as a correction', () => {
  expect(search('витамин в12')).toMatchObject([{ tradeName: 'Витамин Д3', isCorrected: true }]);
});

test.each(['фывапролд', 'qwerty', 'аааааа', 'тг', '!!', '%_', 'н.', '12345', '💊💊'])(
  'finds nothing for %s',
  (query) => {
    expect(search(query)).toEqual([]);
  },
);

test('marks the matched letters on both sides of a hyphen', () => {
  expect(search('ношп')[0].tradeNameRanges).toEqual([
    { start: 0, end: 2 },
    { start: 3, end: 5 },
  ]);
});

test('marks the matched letters of an ingredient', () => {
  const [{ ingredientText, ingredientRanges }] = search('клавул');
  expect(ingredientRanges.map(({ start, end }) => ingredientText.slice(start, end))).toEqual([
    'Клавул',
  ]);
});

test('returns ascending, disjoint ranges within the trade name for any query', () => {
  const fragment = fc.oneof(
    fc
      .tuple(fc.constantFrom(...TRADE_NAMES), fc.nat(20))
      .map(([name, length]) => name.slice(0, length)),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const property = fc.property(fc.array(fragment, { maxLength: 3 }), (fragments) => {
    for (const { tradeName, tradeNameRanges } of search(fragments.join(' '))) {
      const bounds = [
        0,
        ...tradeNameRanges.flatMap(({ start, end }) => [start, end]),
        tradeName.length,
      ];
      expect(bounds).toEqual([...bounds].sort((left, right) => left - right));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
