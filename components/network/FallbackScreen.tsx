import type { ComponentProps } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { QueryFallback } from '@/components/network/QueryFallback';

interface FallbackScreenProps extends ComponentProps<typeof QueryFallback> {
  title: string;
}

/** A whole stack screen for the time before its main query has data. */
export const FallbackScreen = ({ title, ...fallbackProps }: FallbackScreenProps) => (
  <Screen>
    <ScreenHeader title={title} />
    <ScreenScroll>
      <QueryFallback {...fallbackProps} />
    </ScreenScroll>
  </Screen>
);
