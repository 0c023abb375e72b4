import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnForeground } from './useOnForeground';

const TICK_INTERVAL_MS = 20_000;

const useClockStore = create(() => ({ now: new Date() }));

function updateClock(): void {
  useClockStore.setState({ now: new Date() });
}

/** The current time, for open states and deadlines that must stay current on screen. */
export function useNow(): Date {
  return useClockStore((state) => state.now);
}

/** Drives `useNow` with one timer for the whole app. */
export function useClockTicker(): void {
  useOnForeground(updateClock);
  useEffect(() => {
    const timer = setInterval(updateClock, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
