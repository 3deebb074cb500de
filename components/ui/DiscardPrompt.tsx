import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface DiscardPromptProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export const DiscardPrompt = ({ onDiscard, onKeepEditing }: DiscardPromptProps) => {
  const { t } = useTranslation();

  return (
    <>
      <Notice isAlert tone="accent" icon="alert-circle" message={t('common.discardMessage')} />
      <Button label={t('common.keepEditing')} onPress={onKeepEditing} />
      <Button variant="dangerPlain" label={t('common.discard')} onPress={onDiscard} />
    </>
  );
};
