import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

const TOPICS = [
  { name: 'spots', icon: 'people' },
  { name: 'note', icon: 'create' },
  { name: 'time', icon: 'time' },
  { name: 'checkIn', icon: 'qr-code' },
] as const;

interface ReserveHelpSheetProps {
  onClose: () => void;
}

export const ReserveHelpSheet = ({ onClose }: ReserveHelpSheetProps) => {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t('reserve.help.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <RowGroup>
        {TOPICS.map(({ name, icon }) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`reserve.help.${name}Title`)}
            body={t(`reserve.help.${name}Body`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};
