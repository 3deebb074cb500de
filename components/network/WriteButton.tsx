import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsOffline } from '@/hooks/useIsOffline';

/** A button whose action needs the server. Offline, it is disabled and says why. */
export const WriteButton = ({ isDisabled, ...buttonProps }: Omit<ButtonProps, 'caption'>) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Button
      {...buttonProps}
      isDisabled={isDisabled || isOffline}
      caption={isOffline && !isDisabled ? t('common.needsConnection') : undefined}
    />
  );
};
