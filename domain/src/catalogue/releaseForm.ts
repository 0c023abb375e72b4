import { formatDecimalCommas } from './decimals';
import { cleanText, collapseWhitespace, foldLetters } from './spelling';

/** Spellings of a form's first word, with the word to display. */
const NOUN_SPELLINGS: [pattern: RegExp, noun: string][] = [
  [/^(?:таблетк[а-я]+|табл?(?:\.|(?![а-я])))/, 'таблетки'],
  [/^(?:капсул[а-я]+|капс(?:\.|(?![а-я])))/, 'капсулы'],
  [/^(?:суппозитори[а-я]+|супп(?:\.|(?![а-я]))|свечи)/, 'суппозитории'],
  [/^пастилк[аи]/, 'пастилки'],
  [/^гранул[аы]/, 'гранулы'],
];

const ADJECTIVE_ENDING_PATTERN = /(?:ая|ое|[ыи][ейм]|ой|ого)$/;
// Catalogues give one barcode as both «покрытые оболочкой» and «покрытые пленочной оболочкой».
const IGNORED_WORDS = new Set(['и', 'для', 'пленочной']);

function pluraliseAdjectives(text: string): string {
  return text
    .replace(/([гкхжчшщ])(?:ая|ий)(?![а-я])/g, '$1ие')
    .replace(/([вмнт])(?:ая|ый)(?![а-я])/g, '$1ые');
}

function pluraliseForm(form: string): string {
  const spelling = NOUN_SPELLINGS.find(([pattern]) => pattern.test(form));
  if (!spelling) return form;
  const [pattern, noun] = spelling;
  return pluraliseAdjectives(form.replace(pattern, `${noun} `));
}

/** «Таблетка покрытая плёночной оболочкой» becomes «таблетки, покрытые пленочной оболочкой». */
export function formatForm(text: string): string {
  const lowerCaseForm = cleanText(text)
    .replace(/\S*[а-яё]\S*/gi, foldLetters)
    .replace(/^р-р/, 'раствор');
  const punctuatedForm = pluraliseForm(lowerCaseForm)
    .replace(/[ ,]+(?=покрыты)/, ', ')
    .replace(/ *([,:]) */g, '$1 ')
    .replace(/[ ,;:-]+$/, '');
  return formatDecimalCommas(collapseWhitespace(punctuatedForm));
}

/** Ignores word order, adjective endings and punctuation in a result of `formatForm`. */
export function getFormKey(form: string): string {
  return foldLetters(form)
    .replace('с пролонгированным высвобождением', 'пролонгированного действия')
    .split(/[^\p{L}\d.,]+|[.,](?!\d)/u)
    .filter((word) => word !== '' && !IGNORED_WORDS.has(word))
    .map((word) => word.replace(ADJECTIVE_ENDING_PATTERN, '').replace(',', '.'))
    .sort()
    .join(' ');
}

export function isCountableForm(form: string): boolean {
  return /таблет|капсул|суппозитор|драже|пастил|леденц|пластыр|систем|губк|пленк[аи]|имплант/.test(
    form,
  );
}

export function isDryForm(form: string): boolean {
  return /^(?:порошок|гранулы|лиофилизат|микросферы)/.test(form);
}

export function isSemiSolidForm(form: string): boolean {
  return /^(?:мазь|крем|гель|паста|линимент)/.test(form);
}

export function isInjectableForm(form: string): boolean {
  return /инъекц|инфуз|введения/.test(form);
}
