import type { PharmacyPhone } from '@medunitsa/domain/contract/pharmacies';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { isScientificNotation } from '../files/parseNumber';
import { quoteCell } from '../files/tableFile';

interface ParsedPhones {
  /** The branch's own numbers come first. */
  phones: PharmacyPhone[];
  /** One Russian message for each part of the cell that gave no usable number. */
  errors: string[];
}

const EXTENSION_WORD = String.raw`(?:доб\p{L}*|доп|вн\p{L}*|ext|x|#)`;
const EXTENSION = String.raw`[ ,;(]*${EXTENSION_WORD}[.:= ]*(?<extension>\d{1,6})\)?`;
// After a hyphenated number, two more digits are more likely a typing error than an extension.
const HYPHEN_EXTENSION = String.raw`-(?<hyphenExtension>\d{3,6}|(?<=\d{7}-)\d\d?)`;
// Ten digits that start with 7 or 8 are a prefixed number with a digit missing, except for 800.
const PREFIX = String.raw`(?:\+ ?7|[78])[ (.-]*|\(?(?=[349]|800)`;
const NUMBER = String.raw`(?<![\d+])(?<digits>(?:${PREFIX})\d(?:[ ().-]{0,3}\d){9})`;
const PHONE_PATTERN = new RegExp(`${NUMBER}(?:${EXTENSION}|${HYPHEN_EXTENSION})?(?!\\d)`, 'giu');
// A separator does not count inside brackets or before an extension.
const SEPARATOR_PATTERN = new RegExp(
  String.raw`(?:[;,\n|]|(?<!\p{L})/| или )(?![^(]*\))(?! *${EXTENSION_WORD}[.:= ]*\d{1,6}(?![\d (-]{5}))`,
  'iu',
);

const CALL_CENTRE_LABEL_PATTERN = /справ|един|горяч|колл|кол-|контакт|call/i;
const KIND_ORDER: PharmacyPhone['kind'][] = ['branch', 'call-centre', 'toll-free'];

function extractLabel(text: string): string | null {
  const label = text
    .replace(/(?<!\p{L})(телефон|тел|т)(?!\p{L})\.?(\/факс)?|[()]/giu, ' ')
    .replace(/ +/g, ' ')
    .replace(/^[ .,:-]+|[ ,:-]+$/g, '');
  return /\p{L}{2}/u.test(label) ? label : null;
}

/** Returns the phone, or the reason why `match` is not a usable number. */
function buildPhone(match: RegExpExecArray, label: string | null): PharmacyPhone | string {
  const { digits, extension, hyphenExtension } = match.groups ?? {};
  const phoneNumber = parsePhoneNumberFromString(digits, 'RU');
  if (!phoneNumber?.isValid()) return `Номера ${quoteCell(digits)} не существует`;
  if (phoneNumber.getType() === 'PREMIUM_RATE') return `Номер ${quoteCell(digits)} платный`;
  if (/^(факс|fax)$/i.test(label ?? '')) return `Номер ${quoteCell(digits)} — факс`;
  const labelKind = CALL_CENTRE_LABEL_PATTERN.test(label ?? '') ? 'call-centre' : 'branch';
  return {
    number: phoneNumber.number,
    extension: extension ?? hyphenExtension ?? null,
    kind: phoneNumber.getType() === 'TOLL_FREE' ? 'toll-free' : labelKind,
    label,
  };
}

function parseSegment(segment: string): (PharmacyPhone | string)[] {
  const matches = [...segment.matchAll(PHONE_PATTERN)];
  // The text before the first number, then the text after each number.
  const notes = segment.replace(PHONE_PATTERN, '\n').split('\n');
  const hasUnparsedDigits = notes.some((note) =>
    /\d/.test(note.replace(/\([^)]*\p{L}[^)]*\)/gu, '')),
  );
  if (matches.length === 0 || hasUnparsedDigits) {
    const isLocalNumber = /^\D*(\d[ -]?){4,6}\d(?![ -]?\d)/.test(segment);
    return [
      isLocalNumber
        ? `У номера ${quoteCell(segment)} нет кода города`
        : `Не удалось прочитать телефон ${quoteCell(segment)}`,
    ];
  }
  const labels = notes.map(extractLabel);
  const areLabelsLeading = labels[0] !== null;
  return matches.map((match, index) =>
    buildPhone(match, labels[areLabelsLeading ? index : index + 1]),
  );
}

/** Splits a cell into numbers, extensions and notes, which libphonenumber rejects as a whole. */
export function parsePhones(text: string): ParsedPhones {
  if (isScientificNotation(text)) {
    return { phones: [], errors: [`Excel округлил телефон до ${quoteCell(text)}`] };
  }
  const results = text
    .replace(/[\p{Dash_Punctuation}−]/gu, '-')
    .replace(/[^\S\n]+/g, ' ')
    .split(SEPARATOR_PATTERN)
    .map((segment) => segment.trim())
    .filter(Boolean)
    .flatMap(parseSegment);
  const phones = results.filter((result) => typeof result !== 'string');
  const phonesByKey = new Map(phones.map((phone) => [`${phone.number},${phone.extension}`, phone]));
  return {
    phones: [...phonesByKey.values()].sort(
      (left, right) => KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind),
    ),
    errors: results.filter((result) => typeof result === 'string'),
  };
}
