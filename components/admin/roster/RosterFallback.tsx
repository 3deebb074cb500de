import { StyleSheet } from 'react-native';

import { ChooseSessionButton } from '@/components/admin/roster/ChooseSessionButton';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import type { QueryStatus } from '@/components/network/OfflineBanner';
import { QueryFallback } from '@/components/network/QueryFallback';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { radii, sizes, spacing } from '@/constants/theme';

const TOTALS_CARD_HEIGHT = 152;

interface RosterFallbackProps {
  query: QueryStatus;
  /** Offered after an error, since the session may have been deleted. */
  onChooseSession?: () => void;
}

/** What the roster shows until its session has loaded. */
export const RosterFallback = ({ query, onChooseSession }: RosterFallbackProps) => (
  <ScreenScroll contentContainerStyle={styles.content}>
    <QueryFallback
      query={query}
      skeleton={
        <>
          <Skeleton>
            <SkeletonBlock height={TOTALS_CARD_HEIGHT} radius={radii.card} />
          </Skeleton>
          <SkeletonBlock height={sizes.touchTarget + spacing.xs} radius={radii.control} />
          <SkeletonRows />
        </>
      }
    />
    {query.error && !query.isFetching && onChooseSession && (
      <ChooseSessionButton onPress={onChooseSession} />
    )}
  </ScreenScroll>
);

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
