import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoveWalkInSheet } from '@/components/admin/roster/RemoveWalkInSheet';
import { RosterRow } from '@/components/admin/roster/RosterRow';
import { PagedList } from '@/components/network/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroupItem } from '@/components/ui/RowGroup';
import type { useRoster } from '@/hooks/useRoster';
import type { PrayerSession, RosterEntry } from '@/lib/api/schema';
import { canStillCheckIn, type DoorState } from '@/lib/doorSessions';

interface RosterListProps {
  session: PrayerSession;
  doorState: DoorState;
  roster: ReturnType<typeof useRoster>;
  isSearching: boolean;
  onClearSearch: () => void;
  header: ReactNode;
}

export const RosterList = ({
  session,
  doorState,
  roster: { entries, rowsQuery, setVisibleRows },
  isSearching,
  onClearSearch,
  header,
}: RosterListProps) => {
  const { t } = useTranslation();
  const [walkInToRemove, setWalkInToRemove] = useState<RosterEntry | null>(null);

  const renderEmptyState = () => {
    if (isSearching) {
      return (
        <EmptyState
          icon="search"
          title={t('door.roster.noMatchTitle')}
          message={t('door.roster.noMatchMessage')}
          action={{ label: t('door.roster.showAll'), onPress: onClearSearch }}
        />
      );
    }
    return canStillCheckIn(doorState) ? (
      <EmptyState
        icon="people-outline"
        title={t('door.roster.emptyTitle')}
        message={t('door.roster.emptyMessage')}
      />
    ) : (
      <EmptyState icon="people-outline" title={t('door.roster.emptyPastTitle')} />
    );
  };

  return (
    <>
      <PagedList
        query={rowsQuery}
        items={entries}
        header={header}
        emptyState={renderEmptyState()}
        hasFooterBelow={canStillCheckIn(doorState)}
        keyExtractor={({ id }) => id}
        getItemType={({ status }) => status}
        onViewableItemsChanged={({ viewableItems }) => {
          const indexes = viewableItems.flatMap(({ index }) => index ?? []);
          if (indexes.length > 0) {
            setVisibleRows(Math.min(...indexes), Math.max(...indexes));
          }
        }}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={item === entries?.at(-1)}>
            <RosterRow
              entry={item}
              session={session}
              doorState={doorState}
              isCodeShown={isSearching}
              onRemove={setWalkInToRemove}
            />
          </RowGroupItem>
        )}
      />
      {walkInToRemove && (
        <RemoveWalkInSheet entry={walkInToRemove} onClose={() => setWalkInToRemove(null)} />
      )}
    </>
  );
};
