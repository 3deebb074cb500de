import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportSettings } from '@/components/admin/import/importSettings';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFormatter } from '@/hooks/useFormatter';

/** An added row starts at the first of these that is not in use. They also bound the row count. */
const SUGGESTED_TIMES = ['13:00', '14:00', '15:00', '12:00', '12:30'];

interface JumuahTimesProps {
  control: Control<ImportSettings>;
}

export const JumuahTimes = ({ control }: JumuahTimesProps) => {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { is24Hour } = usePreferences();
  const { formatTime } = useFormatter();
  const { value: times, onChange } = useController({ control, name: 'jumuahTimes' }).field;

  return (
    <RowGroup>
      {times.map((localTime, index) => (
        <View key={index} style={styles.row}>
          <DateTimeInput
            mode="time"
            value={localTime}
            formattedValue={formatTime(localTime)}
            is24Hour={is24Hour}
            accessibilityLabel={t('import.capacity.jumuahTime', { position: index + 1 })}
            onChange={(value) => onChange(times.map((time, i) => (i === index ? value : time)))}
          />
          <IconButton
            icon="close"
            label={t('import.capacity.removeJumuahTime', { position: index + 1 })}
            fill="surfaceMuted"
            onPress={() => onChange(times.filter((_, i) => i !== index))}
          />
        </View>
      ))}
      {times.length < SUGGESTED_TIMES.length && (
        <Row
          title={t('import.capacity.addJumuahTime')}
          titleColor="primary"
          leading={<Icon name="add-circle" />}
          trailing={null}
          onPress={() =>
            onChange([...times, SUGGESTED_TIMES.find((time) => !times.includes(time))])
          }
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
