import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import type { Pharmacy, PharmacyPhone } from '../contract/pharmacies';
import { buildTelUrl } from '../phones/phoneFormats';
import { getCityDayNumber, getCityDayStartMs } from '../time/cityTime';

export const MAX_CALL_RECORD_COUNT = 200;
// A round of calls that crosses midnight keeps its marks.
const MIN_RETENTION_MS = millisecondsInHour;

/** Times are epoch milliseconds. A record names no medicine. */
export const callRecordSchema = z.object({
  pharmacyId: z.string(),
  telUrl: z.string(),
  calledAt: z.number(),
  expiresAt: z.number(),
});
export type CallRecord = z.infer<typeof callRecordSchema>;

export function listUnexpiredCalls(calls: readonly CallRecord[], now: Date): CallRecord[] {
  return calls.filter((call) => call.expiresAt > now.getTime());
}

/** Prepends a record that expires at the end of the day in the pharmacy's city. */
export function addCallRecord(
  calls: readonly CallRecord[],
  { id: pharmacyId, utcOffsetMinutes }: Pharmacy,
  phone: PharmacyPhone,
  now: Date,
): CallRecord[] {
  const calledAt = now.getTime();
  const dayEndMs = getCityDayStartMs(getCityDayNumber(now, utcOffsetMinutes) + 1, utcOffsetMinutes);
  const expiresAt = Math.max(dayEndMs, calledAt + MIN_RETENTION_MS);
  const record = { pharmacyId, telUrl: buildTelUrl(phone), calledAt, expiresAt };
  return [record, ...listUnexpiredCalls(calls, now)].slice(0, MAX_CALL_RECORD_COUNT);
}
