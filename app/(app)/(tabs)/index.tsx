import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MosqueListHeading } from '@/components/mosques/MosqueListHeading';
import { MosqueRow } from '@/components/mosques/MosqueRow';
import { NoMosquesFound } from '@/components/mosques/NoMosquesFound';
import { Screen } from '@/components/navigation/Screen';
import { ScreenTitle } from '@/components/navigation/ScreenTitle';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { PagedList } from '@/components/network/PagedList';
import { NextReservationCard } from '@/components/reservations/NextReservationCard';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMosqueList } from '@/hooks/useMosques';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { queryKeys } from '@/lib/api/queryKeys';

export default function MosquesScreen() {
  const { t } = useTranslation();
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDebouncedValue(searchInput.trim());
  const query = useMosqueList(searchText);
  const mosques = query.data;
  const isSearching = searchText !== '';
  useRefetchOnFocus(queryKeys.mosqueLists);

  return (
    <Screen>
      <PagedList
        query={query}
        items={mosques}
        keyExtractor={(mosque) => mosque.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={item === mosques?.at(-1)}>
            <MosqueRow mosque={item} />
          </RowGroupItem>
        )}
        header={
          <>
            <ScreenTitle>{t('mosques.title')}</ScreenTitle>
            <SearchField
              value={searchInput}
              onChangeText={setSearchInput}
              placeholder={t('mosques.searchPlaceholder')}
            />
            <OfflineBanner query={query} />
            {!isSearching && <NextReservationCard />}
            {mosques?.[0] && (
              <MosqueListHeading
                isSearching={isSearching}
                isSortedByDistance={mosques[0].distanceM !== null}
              />
            )}
          </>
        }
        emptyState={
          <NoMosquesFound isSearching={isSearching} onClearSearch={() => setSearchInput('')} />
        }
      />
    </Screen>
  );
}
