import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { MosqueStatus } from '@/lib/api/schema';

const appearances: Record<MosqueStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'hourglass', tone: 'accent' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'neutral' },
  suspended: { icon: 'pause-circle', tone: 'danger' },
};

interface MosqueStatusChipProps {
  status: MosqueStatus;
}

export const MosqueStatusChip = ({ status }: MosqueStatusChipProps) => {
  const { t } = useTranslation();

  return <Chip {...appearances[status]} label={t(`mosques.status.${status}`)} />;
};
