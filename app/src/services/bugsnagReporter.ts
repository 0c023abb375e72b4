import Bugsnag, { type Event } from '@bugsnag/expo';
import Constants from 'expo-constants';
import type { CrashReporter } from './crashReporter';

const REDACTED = '[REDACTED]';

/** Keeps the error class, the stack and the phone's model, and nothing that identifies a shopper. */
function removePersonalData(event: Event): void {
  const { manufacturer, model, osName, osVersion, runtimeVersions } = event.device;
  event.device = { manufacturer, model, osName, osVersion, runtimeVersions };
  // Bugsnag's server fills an empty user id or client IP with the sender's address.
  event.setUser(REDACTED);
  event.request = { clientIp: REDACTED };
  // A message can quote a query, a name or a comment.
  for (const error of event.errors) error.errorMessage = REDACTED;
}

/** Also starts reporting unhandled errors and promise rejections. */
export function startBugsnagReporter(apiKey: string): CrashReporter {
  const client = Bugsnag.start({
    apiKey,
    appVersion: Constants.expoConfig?.version,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    // Matches every metadata key except those of `region.id`.
    redactedKeys: [/^(?!(region|id)$)/],
    onError: removePersonalData,
  });
  return {
    setRegionId: (regionId) => client.addMetadata('region', { id: regionId }),
    reportError: (error) => client.notify(error),
  };
}
