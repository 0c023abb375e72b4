import NetInfo from '@react-native-community/netinfo';

/** NetInfo pings a Google host on iOS. Call this before anything subscribes to NetInfo. */
export function disableReachabilityChecks(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}
