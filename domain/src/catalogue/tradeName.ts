import { findMostFrequentText } from './collections';
import { capitaliseText, cleanText, getSpellingKey } from './spelling';

export function getProductKey(tradeName: string): string {
  return getSpellingKey(cleanText(tradeName));
}

function formatTradeName(tradeName: string): string {
  return capitaliseText(cleanText(tradeName).replace(/ ?- ?/g, '-'));
}

function isWellSpelled(tradeName: string): boolean {
  const isUpperCase = tradeName === tradeName.toUpperCase();
  const mixesAlphabets = /[a-z][а-яё]|[а-яё][a-z]/i.test(tradeName);
  return !isUpperCase && !mixesAlphabets;
}

/** Chooses the name to display among the `spellings` of one product. */
export function chooseTradeName(spellings: string[]): string {
  const names = spellings.map(formatTradeName);
  const wellSpelledNames = names.filter(isWellSpelled);
  return findMostFrequentText(wellSpelledNames.length > 0 ? wellSpelledNames : names);
}
