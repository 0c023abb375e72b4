type SpellingRule = [pattern: RegExp, replacement: string];

const LATIN_ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const CYRILLIC_BY_SOUND = 'абцдефгхийклмнопкрстуввхиз';

/** Russian words in Latin letters: "tseftriakson", "glyukoza". Rules apply in order. */
const TRANSLITERATION_RULES: SpellingRule[] = [
  [/shch|sch|shh/g, 'щ'],
  [/zh/g, 'ж'],
  [/kh/g, 'х'],
  [/ch/g, 'ч'],
  [/sh/g, 'ш'],
  [/t[sc]|cz/g, 'ц'],
  [/[yj]u/g, 'ю'],
  [/[yj]a/g, 'я'],
  [/y[yji]$/, 'ый'],
  [/([aeiou])y/g, '$1й'],
  [/^e/, 'э'],
  [/x/g, 'кс'],
];

/** Names as printed on the box: "ceftriaxone", "Glucophage". Rules apply in order. */
const INTERNATIONAL_RULES: SpellingRule[] = [
  // The words of salt and acid names that Russian translates instead of borrowing.
  [/^acid(um|i)?$/, 'кислота'],
  [/^sodium/, 'натрия'],
  [/^potassium/, 'калия'],
  [/^magnesium/, 'магния'],
  [/ph/g, 'ф'],
  [/th/g, 'т'],
  [/sc?h/g, 'ш'],
  [/ch/g, 'х'],
  [/rh(?=[ieu][nou])/g, 'р'],
  [/h/g, 'г'],
  [/quin/g, 'хин'],
  [/qu/g, 'кв'],
  [/xc?/g, 'кс'],
  [/ck|c(?![eiy])/g, 'к'],
  [/^io/, 'йо'],
  [/j/g, 'дж'],
  [/^[ao]?e/, 'э'],
  [/oo/g, 'у'],
  [/ee/g, 'и'],
  // Latin and English endings that the Russian name lacks.
  [/(...)ium$/, '$1ий'],
  [/(...a)ge$/, '$1ж'],
  [/(...[ao])se$/, '$1за'],
  [/(...[^aeiou])(e|um)$/, '$1'],
];

export function hasLatinLetters(foldedText: string): boolean {
  return /[a-z]/.test(foldedText);
}

/** Replaces each Latin letter with one Cyrillic letter, so indexes stay valid: "l" gives «л». */
export function replaceLatinBySound(foldedText: string): string {
  return foldedText.replace(
    /[a-z]/g,
    (letter) => CYRILLIC_BY_SOUND[LATIN_ALPHABET.indexOf(letter)],
  );
}

/** "folic acid" becomes "fol acid": the Russian suffix («-иевая», «-иновая») is unpredictable. */
export function removeAcidSuffix(foldedQuery: string): string {
  return /\bacid/.test(foldedQuery) ? foldedQuery.replace(/\Bic(um|i)?\b/, '') : foldedQuery;
}

function applyRules(word: string, rules: SpellingRule[]): string {
  let result = word;
  for (const [pattern, replacement] of rules) result = result.replace(pattern, replacement);
  return replaceLatinBySound(result);
}

export function convertTransliteration(word: string): string {
  return applyRules(word, TRANSLITERATION_RULES);
}

export function convertInternationalName(word: string): string {
  return applyRules(word, INTERNATIONAL_RULES);
}
