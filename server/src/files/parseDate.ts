import { addDays, endOfMonth, formatISO, isExists } from 'date-fns';

const MONTH_NAME_PATTERNS = [
  /^(янв|jan)/,
  /^(фев|feb)/,
  /^(мар|mar)/,
  /^(апр|apr)/,
  /^(ма[йя]|may)/,
  /^(июн|jun)/,
  /^(июл|jul)/,
  /^(авг|aug)/,
  /^(сен|sep)/,
  /^(окт|oct)/,
  /^(ноя|nov)/,
  /^(дек|dec)/,
];

const DATE_PATTERNS = [
  /^(?<day>\d\d?)[./ -]+(?<month>\d\d?|\p{L}+)[./, -]+(?<year>\d{4}|\d\d)$/u,
  /^(?<month>\d\d?)\/(?<day>\d\d?)\/(?<year>\d{4}|\d\d)$/,
  /^(?<month>\p{L}+)\.? (?<day>\d\d?),? (?<year>\d{4})$/u,
  /^(?<year>\d{4})[./-](?<month>\d\d?)(?:[./-](?<day>\d\d?))?$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<month>\d\d?|\p{L}+)[./ -]+(?<year>\d{4}|\d\d)$/u,
];

const TIME_SUFFIX_PATTERN = /(t|,? )\d\d?:\d\d[\d:.+z -]*([ap]m)?$/;
const EXCEL_EPOCH = new Date(1899, 11, 30);

function buildDate({ year, month, day }: Record<string, string>): Date | null {
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  const monthIndex = /^\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAME_PATTERNS.findIndex((pattern) => pattern.test(month));
  const dayOfMonth = Number(day ?? 1);
  if (!isExists(fullYear, monthIndex, dayOfMonth)) return null;
  const date = new Date(fullYear, monthIndex, dayOfMonth);
  return day === undefined ? endOfMonth(date) : date;
}

function findDates(text: string): Date[] {
  const isExcelSerialNumber = /^[3-7]\d{4}$/.test(text);
  if (isExcelSerialNumber) return [addDays(EXCEL_EPOCH, Number(text))];
  return DATE_PATTERNS.flatMap((pattern) => {
    const groups = pattern.exec(text)?.groups;
    return (groups && buildDate(groups)) ?? [];
  });
}

/**
 * Returns every ISO date that `text` can mean: none if it is unreadable, two for 01/06/2039.
 * A month without a day means its last day.
 */
export function parseDateCandidates(text: string): string[] {
  const dateText = text
    .toLowerCase()
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(/^до | ?(г\.?|года)$/g, '');
  const isoDates = findDates(dateText).map((date) => formatISO(date, { representation: 'date' }));
  return [...new Set(isoDates)];
}
