import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/network/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionList';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useDeviceTimezone, useTimezones } from '@/hooks/useMosqueProfile';
import { searchTimezones, splitTimezone } from '@/lib/timezones';

interface TimezoneSheetProps {
  value: string;
  onChange: (timezone: string) => void;
  onClose: () => void;
}

export const TimezoneSheet = ({ value, onChange, onClose }: TimezoneSheetProps) => {
  const { t } = useTranslation();
  const query = useTimezones();
  const deviceTimezone = useDeviceTimezone();
  const [searchText, setSearchText] = useState('');
  const timezones = searchTimezones(query.data ?? [], searchText, [value, deviceTimezone]);

  return (
    <Sheet isFullHeight title={t('profile.timezone.label')} onClose={onClose}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('profile.timezone.search')}
      />
      <FlashList
        data={timezones}
        keyExtractor={(timezone) => timezone}
        renderItem={({ item: timezone, index }) => {
          const { city, region } = splitTimezone(timezone);
          return (
            <RowGroupItem isFirst={index === 0} isLast={index === timezones.length - 1}>
              <OptionRow
                label={city}
                detail={region}
                isSelected={timezone === value}
                onPress={() => {
                  onChange(timezone);
                  onClose();
                }}
              />
            </RowGroupItem>
          );
        }}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="globe-outline"
              title={t('profile.timezone.emptyTitle')}
              message={t('profile.timezone.emptyMessage')}
            />
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonRows hasTile={false} />} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
};
