export interface CrashReporter {
  setRegionId(regionId: string | null): void;
  reportError(error: Error): void;
}
