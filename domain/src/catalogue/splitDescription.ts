import type { CatalogueRow } from './catalogueRow';
import { NUMBER_SOURCE, normaliseNumbers } from './decimals';
import { formatForm, isCountableForm, isDryForm, isInjectableForm } from './releaseForm';
import { cleanText, splitAtPattern } from './spelling';

export type Description = Pick<CatalogueRow, 'form' | 'dosage' | 'packText'>;

/** The first number or container outside brackets, where the form's own words end. */
const FORM_END_PATTERN =
  /(?<=[ ,])(?:\d|№|(?:флакон|ампул|туб[аы]|банк[аи]|пакет|шприц|блистер|упаковк|пачк))(?![^(]*\))/i;

const STRENGTH_UNIT_SOURCE = String.raw`(?:(?:тыс|млн)\.? ?)?(?:мкг|мг йода|мг|г|%|(?:анти-[ХX][аa] )?[МM][ЕE]|ЕД(?:\.Евр\.Ф\.?)?|КОЕ|КИЕ|АТрЕ|ммоль)(?![а-я])`;
const DENOMINATOR_SOURCE = String.raw` ?/ ?(?:${NUMBER_SOURCE} ?)?(?:мл|л|г|доз[ау]|ч|сут)(?![а-я])`;
const COMPONENT_SOURCE = `${NUMBER_SOURCE} ?${STRENGTH_UNIT_SOURCE}(?:${DENOMINATOR_SOURCE})?`;
const LEADING_STRENGTH_PATTERN = new RegExp(
  String.raw`^(?:(?:${COMPONENT_SOURCE}|${NUMBER_SOURCE}) ?\+ ?)*${COMPONENT_SOURCE}`,
  'i',
);
const PHRASE_END_PATTERN = /,| ?№|- | -/;
const LEADING_AMOUNT_PATTERN =
  /^[\d.]+ ?(?:$|таб|капс|амп|флак|пакет|блистер|(?:мл|л|кг|доз[аы]?|шт[а-я]*)(?![а-я/]))/i;
const GRAMS_PATTERN = new RegExp(`^${NUMBER_SOURCE} ?г$`, 'i');
/** A volume or a count of doses in place of a strength, or a measure in brackets after one. */
const CONTENTS_PATTERN = new RegExp(
  String.raw`^${NUMBER_SOURCE} ?(?:мл|л|доз[аы]?)(?![а-я/])| \(${NUMBER_SOURCE} ?(?:мл|г|доз[аы]?)\)$`,
  'i',
);
/** Fewer grams in the strength column can be a single oral dose. */
const MIN_NET_GRAMS = 10;

function normaliseField(text: string): string {
  return normaliseNumbers(cleanText(text).replace(/\|/g, '/').replace(/^-$/, ''));
}

/** «1 г» is the strength of a tablet or an injection, but the net mass of an ointment. */
function isNetMassOfForm(text: string, form: string): boolean {
  return GRAMS_PATTERN.test(text) && !isCountableForm(form) && !isInjectableForm(form);
}

/** A strength in an unknown notation («220-450 МЕ», «100 ИР») is taken whole, so that none merge. */
function findLeadingStrength(text: string): string {
  const [phrase] = text.split(PHRASE_END_PATTERN);
  const knownStrength = LEADING_STRENGTH_PATTERN.exec(phrase)?.[0];
  if (knownStrength === undefined) {
    return /^\d/.test(phrase) && !LEADING_AMOUNT_PATTERN.test(phrase) ? phrase : '';
  }
  const continuesAfterMatch = /^ ?(?:[+/=]|и \d)/.test(phrase.slice(knownStrength.length));
  return continuesAfterMatch ? phrase : knownStrength;
}

function splitLeadingStrength(text: string, form: string): Omit<Description, 'form'> {
  const dosage = findLeadingStrength(text);
  const packText = text.slice(dosage.length);
  // In «3 г, 3.76 г» the first mass is the strength.
  const isFollowedByMass = /^, [\d.]+ ?г(?![а-я])/.test(packText);
  if (isNetMassOfForm(dosage, form) && !isFollowedByMass) return { dosage: '', packText: text };
  return { dosage, packText };
}

/** Joins two parts of one text that was cut at a decimal comma, a «+», a «/» or between phrases. */
function joinFragments(left: string, right: string): string {
  if (left === '' || /[+/]$/.test(left) || right.startsWith('/')) return left + right;
  const isCutAtDecimalComma = /(?:^|[+/] ?)\d+$/.test(left) && /^\d/.test(right);
  return isCutAtDecimalComma ? normaliseNumbers(`${left},${right}`) : `${left}, ${right}`;
}

function startsWithPhrase(text: string, phrase: string): boolean {
  return text.startsWith(phrase) && !/\d/.test(text.charAt(phrase.length));
}

/** `formTail` either repeats `dosage`, is its first fragment, or adds to the pack text. */
function mergeFormTail(formTail: string, { form, dosage, packText }: Description): Description {
  if (dosage === '') {
    return { form, ...splitLeadingStrength(joinFragments(formTail, packText), form) };
  }
  if (formTail === '' || startsWithPhrase(dosage, formTail)) return { form, dosage, packText };
  if (/^\d+$|[+/]$/.test(formTail)) {
    return { form, dosage: joinFragments(formTail, dosage), packText };
  }
  const tail = splitLeadingStrength(formTail, form);
  return {
    form,
    dosage: startsWithPhrase(tail.dosage, dosage) ? tail.dosage : dosage,
    packText: joinFragments(tail.packText, packText),
  };
}

/** Returns to the form the words that precede a strength in the pack text. */
function joinFormContinuation(description: Description): Description {
  const [words, rest] = splitAtPattern(description.packText, FORM_END_PATTERN);
  if (description.dosage !== '' || !/введения|применения/.test(words)) return description;
  const form = formatForm(`${description.form}, ${words}`);
  const { dosage, packText } = splitLeadingStrength(rest, form);
  return dosage === '' ? description : { form, dosage, packText };
}

function moveContentsToPackText({ form, dosage, packText }: Description): Description {
  const isNetMass =
    isNetMassOfForm(dosage, form) && !isDryForm(form) && parseFloat(dosage) >= MIN_NET_GRAMS;
  const [strength, contents] = isNetMass ? ['', dosage] : splitAtPattern(dosage, CONTENTS_PATTERN);
  return { form, dosage: strength, packText: contents ? `${contents}, ${packText}` : packText };
}

/**
 * Moves the form, the strength and the pack text each to its own field. Catalogues put all three
 * in the form column, give a volume as the strength, or cut «2,5 мг» into «таблетки 2» and «5 мг».
 */
export function splitDescription(row: Description): Description {
  const [form, formTail] = splitAtPattern(normaliseField(row.form), FORM_END_PATTERN);
  const description = mergeFormTail(formTail, {
    form: formatForm(form),
    dosage: normaliseField(row.dosage),
    packText: normaliseField(row.packText),
  });
  return moveContentsToPackText(joinFormContinuation(description));
}
