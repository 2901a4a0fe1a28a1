// Sends crash reports to Sentry, without the passenger's data.

import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../ports/capabilities';

const REDACTIONS = [
  { pattern: /\b(?:https?|wss?):\/\/\S+/g, replacement: '[url]' },
  { pattern: /\beyJ[\w-]+\.[\w-]+\.[\w-]+/g, replacement: '[token]' },
  { pattern: /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/g, replacement: '[email]' },
];

/** Without `dsn`, Sentry is never initialized and errors are discarded. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureError: () => undefined };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record touched text, console output and request URLs. This
    // limit also applies to the native SDKs, whose events skip beforeSend.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  });
  return { captureError: error => Sentry.captureException(error) };
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { user, request, extra, breadcrumbs, ...retainedFields } = event;
  return {
    ...retainedFields,
    message: event.message && redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: exception.value && redactText(exception.value),
      })),
    },
  };
}

function redactText(text: string): string {
  return REDACTIONS.reduce(
    (result, { pattern, replacement }) => result.replace(pattern, replacement),
    text
  );
}
