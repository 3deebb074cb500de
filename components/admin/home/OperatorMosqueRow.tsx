import { useTranslation } from 'react-i18next';

import { MosqueStatusChip } from '@/components/mosques/MosqueStatusChip';
import { MosqueTile } from '@/components/mosques/MosqueTile';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import type { ManagedMosque } from '@/lib/api/schema';

interface OperatorMosqueRowProps {
  mosque: ManagedMosque;
  onPress: () => void;
}

export const OperatorMosqueRow = ({ mosque, onPress }: OperatorMosqueRowProps) => {
  const { t } = useTranslation();
  const needsAdministrator =
    !mosque.hasAdministrator && (mosque.status === 'approved' || mosque.status === 'suspended');

  return (
    <Row leading={<MosqueTile />} title={mosque.name} subtitle={mosque.area} onPress={onPress}>
      <ChipRow>
        <MosqueStatusChip status={mosque.status} />
        {needsAdministrator && (
          <Chip tone="danger" icon="alert-circle" label={t('admin.noAdministrator')} />
        )}
      </ChipRow>
    </Row>
  );
};
