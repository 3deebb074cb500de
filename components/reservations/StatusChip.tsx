import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { ReservationStatus } from '@/lib/api/schema';

export const statusAppearances: Record<ReservationStatus, { icon: IconName; tone: Tone }> = {
  reserved: { icon: 'bookmark', tone: 'primary' },
  checked_in: { icon: 'checkmark-circle', tone: 'success' },
  waitlisted: { icon: 'hourglass', tone: 'accent' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  no_show: { icon: 'remove-circle', tone: 'neutral' },
  waitlist_expired: { icon: 'time', tone: 'neutral' },
  session_cancelled: { icon: 'alert-circle', tone: 'danger' },
};

interface StatusChipProps {
  status: ReservationStatus;
  waitlistPosition?: number | null;
  style?: StyleProp<ViewStyle>;
}

export const StatusChip = ({ status, waitlistPosition, style }: StatusChipProps) => {
  const { t } = useTranslation();
  const label = waitlistPosition
    ? t('common.waitlistPosition', { count: waitlistPosition, ordinal: true })
    : t(`common.status.${status}`);

  return <Chip {...statusAppearances[status]} label={label} style={style} />;
};
