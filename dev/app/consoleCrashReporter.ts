import type { CrashReporter } from '@medunitsa/app/services/crashReporter';

let currentRegionId: string | null = null;

export const consoleCrashReporter: CrashReporter = {
  setRegionId(regionId) {
    currentRegionId = regionId;
  },
  reportError(error) {
    console.error(`Crash report with regionId=${currentRegionId}`, error);
  },
};
