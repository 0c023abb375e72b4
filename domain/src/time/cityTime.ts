import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { WEEKDAYS, type Weekday } from '../contract/pharmacies';

// Day 0, 1 January 1970, was a Thursday.
const EPOCH_WEEKDAY_INDEX = 3;

/** The city's calendar day, counted from 1 January 1970. */
export function getCityDayNumber(date: Date, utcOffsetMinutes: number): number {
  return Math.floor((date.getTime() + utcOffsetMinutes * millisecondsInMinute) / millisecondsInDay);
}

/** The city's midnight that starts `dayNumber`, in epoch milliseconds. */
export function getCityDayStartMs(dayNumber: number, utcOffsetMinutes: number): number {
  return dayNumber * millisecondsInDay - utcOffsetMinutes * millisecondsInMinute;
}

export function getWeekdayOfDayNumber(dayNumber: number): Weekday {
  return WEEKDAYS[(dayNumber + EPOCH_WEEKDAY_INDEX) % WEEKDAYS.length];
}

export function getCityWeekday(date: Date, utcOffsetMinutes: number): Weekday {
  return getWeekdayOfDayNumber(getCityDayNumber(date, utcOffsetMinutes));
}

/** 0 when `date` is today in the city, 1 when it is tomorrow, -1 when it was yesterday. */
export function getCityDayDifference(date: Date, now: Date, utcOffsetMinutes: number): number {
  return getCityDayNumber(date, utcOffsetMinutes) - getCityDayNumber(now, utcOffsetMinutes);
}
