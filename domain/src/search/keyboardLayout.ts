// Unshifted keys, then the shifted punctuation that gives capital letters.
const LATIN_KEYS = 'qwertyuiop[]asdfghjkl;\'zxcvbnm,.`{}:"<>~';
const CYRILLIC_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюехъжэбюе';

// A decimal separator is matched together with its digits, which leaves it unchanged.
const KEY_PATTERN = /\d[.,]\d|\D/g;

function mapKeys(text: string, sourceKeys: string, targetKeys: string): string {
  return text.replace(KEY_PATTERN, (key) => targetKeys.charAt(sourceKeys.indexOf(key)) || key);
}

/** Returns what the same keys type in the other layout: QWERTY to ЙЦУКЕН, or the reverse. */
export function switchKeyboardLayout(foldedText: string): string {
  return /[a-z]/.test(foldedText)
    ? mapKeys(foldedText, LATIN_KEYS, CYRILLIC_KEYS)
    : mapKeys(foldedText, CYRILLIC_KEYS, LATIN_KEYS);
}
