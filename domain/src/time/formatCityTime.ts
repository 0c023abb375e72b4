import { addMinutes } from 'date-fns/addMinutes';

const GENITIVE_MONTH_NAMES = [
  'января',
  'февраля',
  'марта',
  'апреля',
  'мая',
  'июня',
  'июля',
  'августа',
  'сентября',
  'октября',
  'ноября',
  'декабря',
];

/**
 * Returns a Date whose UTC fields are the city's wall clock. date-fns `format` reads the device's
 * local fields, which cannot represent the hour that its daylight saving skips.
 */
function shiftToCityClock(date: Date, utcOffsetMinutes: number): Date {
  return addMinutes(date, utcOffsetMinutes);
}

/** «14:30» */
export function formatCityTime(date: Date, utcOffsetMinutes: number): string {
  const cityClock = shiftToCityClock(date, utcOffsetMinutes);
  const hours = String(cityClock.getUTCHours()).padStart(2, '0');
  const minutes = String(cityClock.getUTCMinutes()).padStart(2, '0');
  return `${hours}:${minutes}`;
}

/** «7 января» */
export function formatCityDate(date: Date, utcOffsetMinutes: number): string {
  const cityClock = shiftToCityClock(date, utcOffsetMinutes);
  return `${cityClock.getUTCDate()} ${GENITIVE_MONTH_NAMES[cityClock.getUTCMonth()]}`;
}

/** «7 января, 14:30» */
export function formatCityDateTime(date: Date, utcOffsetMinutes: number): string {
  return `${formatCityDate(date, utcOffsetMinutes)}, ${formatCityTime(date, utcOffsetMinutes)}`;
}
