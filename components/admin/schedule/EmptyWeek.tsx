import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';

/** In a shorter window, the top padding would push the action under the footer. */
const PADDED_WINDOW_MIN_HEIGHT = 700;

interface EmptyWeekProps {
  isPast: boolean;
  onImport: () => void;
  onShowCurrentWeek: () => void;
}

export const EmptyWeek = ({ isPast, onImport, onShowCurrentWeek }: EmptyWeekProps) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <View style={height < PADDED_WINDOW_MIN_HEIGHT && styles.unpadded}>
      {isPast ? (
        <EmptyState
          icon="calendar-outline"
          title={t('schedule.empty.pastTitle')}
          action={{ label: t('schedule.week.showCurrent'), onPress: onShowCurrentWeek }}
        />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('schedule.empty.title')}
          message={t('schedule.empty.message')}
          action={{ label: t('schedule.import'), onPress: onImport }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  unpadded: { marginTop: -spacing.huge },
});
