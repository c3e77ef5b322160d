import { captureException, init, type ErrorEvent } from '@sentry/react-native';

export interface CrashReporter {
  report(error: unknown): void;
}

/**
 * Keeps what locates a fault: the error's type, its stack, the build and the kind of phone. An
 * error's message may quote a position, a memo or an address, so no free text is kept at all.
 */
function withoutFreeText(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment } = event;
  const values = event.exception?.values?.map((exception) => ({
    type: exception.type,
    stacktrace: exception.stacktrace,
    mechanism: exception.mechanism,
  }));
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values },
  };
}

/** Starts Sentry for crashes and errors only. With an empty `dsn` nothing starts or is sent. */
export function startCrashReports(dsn: string): CrashReporter {
  if (dsn === '') return { report: () => undefined };
  init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    maxBreadcrumbs: 0,
    // A native crash has to wait on disk for the next launch, so the queue cannot be empty.
    maxCacheItems: 1,
    beforeSend: withoutFreeText,
  });
  return { report: (error) => void captureException(error) };
}
