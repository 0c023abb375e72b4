import type { Clock } from '@medunitsa/server/dependencies';
import { milliseconds, type Duration } from 'date-fns';

export interface TestClock extends Clock {
  setTime(time: Date): void;
  advanceTime(duration: Duration): void;
}

/** A running clock with an adjustable offset from the system time. */
export function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
    advanceTime(duration) {
      offsetMs += milliseconds(duration);
    },
  };
}
