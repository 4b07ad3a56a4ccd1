import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { version } from '../../package.json';
import { FAILED_REQUEST, routeOf, scrubEvent } from './crashScrubbing';

export const startCrashReports = () => {
  const dsn = process.env.SQUASH_SENTRY_DSN;
  if (!dsn) return;

  Sentry.init({
    dsn,
    release: `squash-match-record@${version}`,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    // The native SDKs keep unsent reports on disk, and send their own without calling beforeSend.
    enableNative: false,
    // The defaults would also record console output, addresses, taps and sessions.
    defaultIntegrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    maxBreadcrumbs: 20,
    sendClientReports: false,
    beforeSend: scrubEvent,
  });
};

export const reportCrash = error => {
  Sentry.captureException(error);
};

/** Leaves a breadcrumb for the next report. `status` is absent when no reply came. */
export const noteFailedRequest = ({ method, path, status }) =>
  Sentry.addBreadcrumb({
    type: 'http',
    category: FAILED_REQUEST,
    level: 'warning',
    data: { method: method.toUpperCase(), url: routeOf(path), status_code: status },
  });
