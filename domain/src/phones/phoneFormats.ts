interface DialableNumber {
  /** E.164, without the extension. */
  number: string;
  extension?: string | null;
}

const RUSSIAN_NUMBER_PATTERN = /^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/;
const TOLL_FREE_NUMBER_PATTERN = /^\+780[04]\d{7}$/;

/** «+7 (383) 223-98-65», «8 800 700-44-55», «+7 (383) 223-98-65 доб. 12». */
export function formatPhone({ number, extension }: DialableNumber): string {
  const template = TOLL_FREE_NUMBER_PATTERN.test(number) ? '8 $1 $2-$3-$4' : '+7 ($1) $2-$3-$4';
  const formattedNumber = number.replace(RUSSIAN_NUMBER_PATTERN, template);
  return extension ? `${formattedNumber} доб. ${extension}` : formattedNumber;
}

/** The iOS and Android dialers both read a comma as a pause before the extension. */
export function buildTelUrl({ number, extension }: DialableNumber): string {
  const dialledNumber = TOLL_FREE_NUMBER_PATTERN.test(number) ? number.replace('+7', '8') : number;
  return extension ? `tel:${dialledNumber},${extension}` : `tel:${dialledNumber}`;
}
