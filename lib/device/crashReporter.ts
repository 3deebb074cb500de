import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/types/services';

import { redactError } from './redactError';

/** Starts Crashlytics. Recorded and uncaught JavaScript errors reach it redacted. */
export const createCrashReporter = (): CrashReporter => {
  // This call installs Crashlytics' global error handler, which would send each message verbatim.
  const crashlytics = getCrashlytics();
  const reportError = (error: unknown): void => recordError(crashlytics, redactError(error));

  // Debug builds collect nothing, and keep the full message for the developer.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportAndTerminate = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      if (isFatal) reportAndTerminate(redactError(error), true);
      else reportError(error);
    });
  }

  return { recordError: reportError };
};
