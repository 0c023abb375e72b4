import { hasLatinLetters } from './latinSpelling';

// Unshifted keys, then the shifted punctuation that gives capital letters.
const LATIN_KEYS = 'qwertyuiop[]asdfghjkl;\'zxcvbnm,.`{}:"<>~';
const CYRILLIC_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюехъжэбюе';

// A decimal separator is matched together with its digits, which leaves it unchanged.
const KEY_PATTERN = /\d[.,]\d|\D/g;
const LATIN_NAME_PATTERN = /^[a-z]{5,}(?:$|[ -])/;

function mapKeys(text: string, sourceKeys: string, targetKeys: string): string {
  return text.replace(KEY_PATTERN, (key) => targetKeys.charAt(sourceKeys.indexOf(key)) || key);
}

/**
 * Returns what the same keys type in the other layout: QWERTY to ЙЦУКЕН, or the reverse.
 * Returns '' when Cyrillic text gives no plausible Latin name.
 */
export function switchKeyboardLayout(foldedText: string): string {
  if (hasLatinLetters(foldedText)) return mapKeys(foldedText, LATIN_KEYS, CYRILLIC_KEYS);
  const latinText = mapKeys(foldedText, CYRILLIC_KEYS, LATIN_KEYS);
  return LATIN_NAME_PATTERN.test(latinText) ? latinText : '';
}
