import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import type { Option } from '@/components/ui/OptionList';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useClockSelector } from '@/contexts/ClockContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { DateOrder, TimetablePreview } from '@/lib/api/schema';
import type { PreviewOptions } from '@/lib/api/timetableImport';

export const DATE_FIELD_NAMES = ['year', 'month', 'dateOrder'] as const;

export type DateFieldName = (typeof DATE_FIELD_NAMES)[number];

/** A timetable can have started last year, and sessions can be two years ahead. */
const YEAR_OFFSETS = [-1, 0, 1, 2];
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const DATE_ORDERS: DateOrder[] = ['DMY', 'MDY', 'YMD'];

interface DateFieldsProps {
  names: DateFieldName[];
  values: Partial<Pick<TimetablePreview, DateFieldName>>;
  onChange: (changes: PreviewOptions) => void;
}

/** One row for each part of the dates that the file's rows do not state. */
export const DateFields = ({ names, values, onChange }: DateFieldsProps) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const currentYear = useClockSelector((now) => new Date(now).getFullYear());
  const [openName, setOpenName] = useState<DateFieldName | null>(null);

  const years = new Set(YEAR_OFFSETS.map((offset) => currentYear + offset));
  const optionsByName: Record<DateFieldName, Option<string | number>[]> = {
    year: [...years.add(values.year ?? currentYear)]
      .sort()
      .map((year) => ({ value: year, label: String(year) })),
    month: MONTHS.map((month) => ({
      value: month,
      label: formatDate(`${currentYear}-${String(month).padStart(2, '0')}`, 'monthLong'),
    })),
    dateOrder: DATE_ORDERS.map((order) => ({
      value: order,
      label: t(`import.dates.order.${order}`),
    })),
  };

  return (
    <>
      <RowGroup>
        {names.map((name) => (
          <Row
            key={name}
            title={t(`import.dates.${name}`)}
            value={
              optionsByName[name].find(({ value }) => value === values[name])?.label ??
              t('import.dates.choose')
            }
            onPress={() => setOpenName(name)}
          />
        ))}
      </RowGroup>
      {openName && (
        <ChoiceSheet
          title={t(`import.dates.${openName}`)}
          options={optionsByName[openName]}
          value={values[openName] ?? null}
          onChange={(value) => onChange({ [openName]: value })}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
};
