import * as Sentry from '@sentry/react-native';
import {sentryDsn} from './buildSettings';

// A report is rebuilt from these fields alone. An error's message is not among
// them, since it can quote whatever the failing code was handling.
const REPORT_FIELDS = {
  event_id: true,
  timestamp: true,
  level: true,
  platform: true,
  environment: true,
  release: true,
  dist: true,
  sdk: true,
  debug_meta: true,
  contexts: {
    os: {name: true, version: true},
    device: {manufacturer: true, model: true},
  },
  exception: {
    values: {
      type: true,
      mechanism: {type: true, handled: true},
      stacktrace: {
        frames: {
          filename: true,
          function: true,
          lineno: true,
          colno: true,
          in_app: true,
        },
      },
    },
  },
};

function keepOnly(fields, value) {
  if (fields === true) return value;
  if (Array.isArray(value)) return value.map((item) => keepOnly(fields, item));
  return Object.fromEntries(
    Object.keys(fields)
      .filter((name) => value?.[name] !== undefined)
      .map((name) => [name, keepOnly(fields[name], value[name])]),
  );
}

export function startCrashReports() {
  if (!sentryDsn) return;
  Sentry.init({
    dsn: sentryDsn,
    beforeSend: (report) => keepOnly(REPORT_FIELDS, report),
    maxBreadcrumbs: 0,
    // Reports made natively skip beforeSend, and can quote the arguments of a
    // native call. So the native SDK only stores and forwards ours.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
}

export function reportCrash(error) {
  Sentry.captureException(error);
}
