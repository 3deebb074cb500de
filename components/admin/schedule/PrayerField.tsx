import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ToggleButton } from '@/components/admin/schedule/ToggleButton';
import { Field } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';
import type { Prayer } from '@/lib/api/schema';
import { PRAYERS } from '@/lib/schedule';

/** Above this text size, the names no longer fit three columns. */
const THREE_COLUMN_MAX_FONT_SCALE = 1.2;

interface PrayerFieldProps {
  value: Prayer;
  onChange: (prayer: Prayer) => void;
}

export const PrayerField = ({ value, onChange }: PrayerFieldProps) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > THREE_COLUMN_MAX_FONT_SCALE ? '45%' : '30%';

  return (
    <Field label={t('schedule.form.prayer')}>
      <View role="radiogroup" style={styles.grid}>
        {PRAYERS.map((prayer) => (
          <ToggleButton
            key={prayer}
            role="radio"
            label={t(`common.prayer.${prayer}`)}
            isChecked={prayer === value}
            onPress={() => onChange(prayer)}
            style={{ flexGrow: 1, flexBasis }}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
