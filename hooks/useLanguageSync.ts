import { useEffect } from 'react';

import { usePreferences } from '@/contexts/PreferencesContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMe, useUpdateMe } from '@/hooks/useMe';

/** Tells the server the app's language, in which it writes e-mails and push messages. */
export const useLanguageSync = (): void => {
  const { language } = usePreferences();
  const { data: user } = useMe();
  const { mutate: updateMe } = useUpdateMe();
  const isOffline = useIsOffline();
  const isOutdated = user !== undefined && user.language !== language;

  useEffect(() => {
    if (isOutdated && !isOffline) {
      updateMe({ language });
    }
  }, [isOutdated, isOffline, language, updateMe]);
};
