import { afterAll, beforeAll, describe, vi } from 'vitest';

// UTC, a zone east of every covered city, and a western zone with daylight saving.
const DEVICE_TIME_ZONES = ['UTC', 'Asia/Kamchatka', 'America/New_York'];

/** Registers the tests of `defineTests` once for each device time zone. */
export function describeInDeviceTimeZones(defineTests: () => void): void {
  describe.each(DEVICE_TIME_ZONES)('with the device in %s', (timeZone) => {
    beforeAll(() => {
      vi.stubEnv('TZ', timeZone);
      const actualTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
      if (actualTimeZone !== timeZone) {
        throw new Error(`Setting TZ=${timeZone} left the time zone at ${actualTimeZone}`);
      }
    });
    afterAll(() => vi.unstubAllEnvs());
    defineTests();
  });
}
