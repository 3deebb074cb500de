import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import {
  DAILY_PRAYERS,
  findPrayerColumn,
  type DailyPrayer,
} from '@/components/admin/import/importSettings';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormatter } from '@/hooks/useFormatter';
import { LIMITS } from '@/lib/api/limits';
import type { TimetableColumn, TimetablePreview } from '@/lib/api/schema';
import type { PreviewOptions } from '@/lib/api/timetableImport';

/** The column index that leaves a prayer out. */
const NO_COLUMN = LIMITS.TimetablePreviewForm.fajrColumn.minimum;

interface PrayerColumnRowsProps {
  preview: TimetablePreview;
  options: PreviewOptions;
  onChangeOptions: (changes: PreviewOptions) => void;
}

export const PrayerColumnRows = ({ preview, options, onChangeOptions }: PrayerColumnRowsProps) => {
  const { t } = useTranslation();
  const { joinDetails } = useFormatter();
  const [openPrayer, setOpenPrayer] = useState<DailyPrayer | null>(null);

  const getColumnIndex = (prayer: DailyPrayer): number =>
    options[`${prayer}Column`] ?? findPrayerColumn(preview, prayer)?.columnIndex ?? NO_COLUMN;
  const getColumnName = ({ header, index }: TimetableColumn): string =>
    header || t('import.columns.unnamed', { columnNumber: index + 1 });

  return (
    <>
      <RowGroup>
        {DAILY_PRAYERS.map((prayer) => {
          const column = preview.columns.find(({ index }) => index === getColumnIndex(prayer));
          return (
            <Row
              key={prayer}
              title={t(`common.prayer.${prayer}`)}
              subtitle={column ? joinDetails(...column.samples) : t('import.columns.leftOut')}
              value={column ? getColumnName(column) : t('import.columns.none')}
              onPress={() => setOpenPrayer(prayer)}
            >
              {findPrayerColumn(preview, prayer)?.listsChangesOnly && (
                <AppText variant="footnote" color="accentText">
                  {t('import.columns.listsChangesOnly')}
                </AppText>
              )}
            </Row>
          );
        })}
      </RowGroup>
      {openPrayer && (
        <ChoiceSheet
          title={t('import.columns.chooseTitle', { prayer: t(`common.prayer.${openPrayer}`) })}
          options={[
            ...preview.columns.map((column) => ({
              value: column.index,
              label: getColumnName(column),
              detail: column.samples[0],
            })),
            { value: NO_COLUMN, label: t('import.columns.leaveOut') },
          ]}
          value={getColumnIndex(openPrayer)}
          onChange={(index) => onChangeOptions({ [`${openPrayer}Column`]: index })}
          onClose={() => setOpenPrayer(null)}
        />
      )}
    </>
  );
};
