import { device } from './device';

// Spares each test the loading of the SDK. crashReports.test.js uses the real one.
export const sentry = {
  addBreadcrumb: () => {},
  captureException: error => device.crashes.push(error),
};
