import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Has the screen reader speak `message` each time that it changes to a non-empty value. */
export const useAnnouncement = (message: string | null | undefined): void => {
  const { display } = useServices();

  useEffect(() => {
    if (message) {
      display.announce(message);
    }
  }, [display, message]);
};
