import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DATE_FIELD_NAMES, DateFields } from '@/components/admin/import/DateFields';
import {
  listStartTimePrayers,
  type ImportSettings,
} from '@/components/admin/import/importSettings';
import { PrayerColumnRows } from '@/components/admin/import/PrayerColumnRows';
import { RowErrors } from '@/components/admin/import/RowErrors';
import { useDateRangeFormatter } from '@/components/admin/import/useDateRangeFormatter';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { WriteButton } from '@/components/network/WriteButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useFormRules } from '@/hooks/useFormRules';
import { useFormatter } from '@/hooks/useFormatter';
import { LIMITS } from '@/lib/api/limits';
import type { TimetablePreview } from '@/lib/api/schema';
import type { PreviewOptions } from '@/lib/api/timetableImport';

interface ColumnsStepProps {
  preview: TimetablePreview;
  /** True while `preview` does not reflect `options` yet. */
  isUpdating: boolean;
  options: PreviewOptions;
  control: Control<ImportSettings>;
  onChangeOptions: (changes: PreviewOptions) => void;
  onContinue: () => void;
}

export const ColumnsStep = ({
  preview,
  isUpdating,
  options,
  control,
  onChangeOptions,
  onContinue,
}: ColumnsStepProps) => {
  const { t } = useTranslation();
  const { joinDetails } = useFormatter();
  const { createIntegerRules } = useFormRules();
  const formatDateRange = useDateRangeFormatter();
  const dateNames = DATE_FIELD_NAMES.filter((name) => preview[name] !== null);
  const startTimePrayers = listStartTimePrayers(preview);
  const dates = [...new Set(preview.sessions.map(({ date }) => date))];
  const [firstDate] = dates;

  return (
    <ScreenScroll
      footer={
        <WriteButton
          label={t('common.continue')}
          isLoading={isUpdating}
          isDisabled={dates.length === 0}
          onPress={onContinue}
        />
      }
    >
      {firstDate ? (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={t('import.columns.daysFound', { count: dates.length })}
          message={formatDateRange(firstDate, dates.at(-1) ?? firstDate)}
        />
      ) : (
        <Notice isAlert tone="danger" icon="alert-circle" message={t('import.columns.noTimes')} />
      )}
      {preview.hasWeekdayMismatch && (
        <Notice
          isAlert
          tone="accent"
          icon="alert-circle"
          message={t('import.dates.weekdayMismatch')}
        />
      )}
      {startTimePrayers.length > 0 && (
        <Notice
          tone="accent"
          icon="time"
          title={joinDetails(...startTimePrayers.map((prayer) => t(`common.prayer.${prayer}`)))}
          message={t('import.columns.startTimes')}
        />
      )}
      {dateNames.length > 0 && (
        <Section title={t('import.dates.title')}>
          <DateFields
            names={dateNames}
            values={{ ...preview, ...options }}
            onChange={onChangeOptions}
          />
        </Section>
      )}
      <Section title={t('import.columns.title')} footnote={t('import.columns.footnote')}>
        <PrayerColumnRows preview={preview} options={options} onChangeOptions={onChangeOptions} />
      </Section>
      {startTimePrayers.length > 0 && (
        <Section
          title={t('import.columns.addedMinutesTitle')}
          footnote={t('import.columns.addedMinutesFootnote')}
        >
          <View style={styles.minuteFields}>
            {startTimePrayers.map((prayer) => (
              <View key={prayer} style={styles.minuteField}>
                <FormTextField
                  control={control}
                  name={`addedMinutes.${prayer}`}
                  rules={createIntegerRules(LIMITS.TimetablePreviewForm[`${prayer}AddedMinutes`])}
                  label={t(`common.prayer.${prayer}`)}
                  aria-label={t('import.columns.addedMinutesLabel', {
                    prayer: t(`common.prayer.${prayer}`),
                  })}
                  keyboardType="number-pad"
                  selectTextOnFocus
                />
              </View>
            ))}
          </View>
        </Section>
      )}
      {dates.length === 0 && <RowErrors rowErrors={preview.rowErrors} />}
    </ScreenScroll>
  );
};

const styles = StyleSheet.create({
  minuteFields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.sm },
  minuteField: { flexBasis: '30%', flexGrow: 1 },
});
