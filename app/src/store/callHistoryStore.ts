import {
  addCallRecord,
  callRecordSchema,
  listUnexpiredCalls,
  type CallRecord,
} from '@medunitsa/domain/calls/callHistory';
import type { Pharmacy, PharmacyPhone } from '@medunitsa/domain/contract/pharmacies';
import { z } from 'zod';
import { useNow } from '../hooks/useNow';
import { createPersistedStore } from './persistedStore';

/** Never sent to the server. */
const useCallHistoryStore = createPersistedStore({
  name: 'call-history',
  version: 1,
  scope: 'account',
  schema: z.object({ calls: z.array(callRecordSchema) }),
  initialState: { calls: [] },
});

/** The day's calls, newest first. */
export function useRecentCalls(): CallRecord[] {
  const calls = useCallHistoryStore((state) => state.calls);
  return listUnexpiredCalls(calls, useNow());
}

export function useLatestCall(pharmacyId: string): CallRecord | undefined {
  return useRecentCalls().find((call) => call.pharmacyId === pharmacyId);
}

export function recordCall(pharmacy: Pharmacy, phone: PharmacyPhone): void {
  useCallHistoryStore.setState(({ calls }) => ({
    calls: addCallRecord(calls, pharmacy, phone, new Date()),
  }));
}
