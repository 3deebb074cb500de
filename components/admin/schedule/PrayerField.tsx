import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToggleButton } from '@/components/admin/schedule/ToggleButton';
import { Field } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';
import type { Prayer } from '@/lib/api/schema';
import { PRAYERS } from '@/lib/schedule';

interface PrayerFieldProps {
  value: Prayer;
  onChange: (prayer: Prayer) => void;
}

export const PrayerField = ({ value, onChange }: PrayerFieldProps) => {
  const { t } = useTranslation();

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
            style={styles.prayer}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  prayer: { flexGrow: 1, minWidth: '30%' },
});
