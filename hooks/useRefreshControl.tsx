import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Pull to refresh. The indicator shows for the user's pull only, not for background refetches. */
export const useRefreshControl = (
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> => {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      // A refetch that starts offline stays pending until the connection returns.
      refreshing={isRefreshing && !isOffline}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};
