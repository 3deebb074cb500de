import { useTranslation } from 'react-i18next';

import { getErrorBody, getErrorCode } from '@/lib/api/errors';

const SECONDS_PER_MINUTE = 60;

/** Returns a function that words any failed request for the user. */
export const useErrorMessage = (): ((error: unknown) => string) => {
  const { t } = useTranslation();

  return (error) => {
    const code = getErrorCode(error) ?? 'INTERNAL_ERROR';
    const { spotsLeft = 0, bookedSpots = 0, retryAfterSeconds = 1 } = getErrorBody(error) ?? {};
    switch (code) {
      case 'FULL':
        return spotsLeft > 0 ? t('errors.tooFewSpots', { count: spotsLeft }) : t('errors.FULL');
      case 'CAPACITY_BELOW_BOOKED':
        return t('errors.CAPACITY_BELOW_BOOKED', { count: bookedSpots });
      case 'EMAIL_LOCKED':
      case 'RATE_LIMITED':
        return t(`errors.${code}`, { count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE) });
      default:
        // A newer server can send a code that this version of the app has no text for.
        return t([`errors.${code}`, 'errors.INTERNAL_ERROR']);
    }
  };
};
