import * as Sentry from '@sentry/react-native';

/**
 * Removes every field of a Sentry event that can quote user text, a token or an invite code.
 * Error messages can quote any of them, so a report identifies an error by type and stack trace.
 */
function redactEvent(event) {
  return {
    ...event,
    message: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    user: event.user && { id: event.user.id },
    exception: event.exception && {
      values: event.exception.values.map((exception) => ({ ...exception, value: undefined })),
    },
  };
}

/** With no `dsn`, Sentry is never initialized and its other calls do nothing. */
export function createCrashReporter({ dsn }) {
  return {
    start() {
      if (!dsn) {
        return;
      }
      Sentry.init({
        dsn,
        sendDefaultPii: false,
        // Native crash reports bypass beforeSend, and their breadcrumbs would hold request URLs.
        maxBreadcrumbs: 0,
        enableCaptureFailedRequests: false,
        beforeSend: redactEvent,
      });
    },
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
    captureError: (error) => Sentry.captureException(error),
  };
}
