import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import type { TimetableRowError } from '@/lib/api/schema';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 20;

interface RowErrorsProps {
  rowErrors: TimetableRowError[];
}

export const RowErrors = ({ rowErrors }: RowErrorsProps) => {
  const { t } = useTranslation();
  const { joinDetails } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);

  if (rowErrors.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('import.rowErrors.title', { count: rowErrors.length })}
      footnote={t('import.rowErrors.footnote')}
    >
      <RowGroup>
        {rowErrors
          .slice(0, visibleCount)
          .map(({ sheetName, rowNumber, prayer, code, value }, index) => (
            <Row
              key={index}
              leading={<Icon name="alert-circle" color="danger" />}
              title={joinDetails(
                sheetName,
                t('import.rowErrors.row', { rowNumber }),
                prayer && t(`common.prayer.${prayer}`),
              )}
            >
              <AppText variant="footnote" color="textSecondary">
                {code === 'INVALID_DATE' && value === ''
                  ? t('import.rowErrors.missingDate')
                  : t(`import.rowErrors.${code}`, { value })}
              </AppText>
            </Row>
          ))}
        {rowErrors.length > visibleCount && (
          <Row
            title={t('import.rowErrors.showMore')}
            titleColor="primary"
            trailing={<Icon name="chevron-down" />}
            onPress={() => setVisibleCount(visibleCount + ROWS_PER_PAGE)}
          />
        )}
      </RowGroup>
    </Section>
  );
};
