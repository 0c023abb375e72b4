import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

const OFFER_STALE_AFTER_HOURS = 24;
export const OFFER_HIDDEN_AFTER_HOURS = 7 * 24;

export function isPriceStale(updatedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(updatedAt) > hoursToMilliseconds(OFFER_STALE_AFTER_HOURS);
}
