import { useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '@/components/navigation/Screen';
import { ScreenFooter } from '@/components/navigation/ScreenFooter';
import { spacing } from '@/constants/theme';

interface ScreenScrollProps extends Pick<
  ScrollViewProps,
  'refreshControl' | 'contentContainerStyle' | 'children'
> {
  /** The screen's main actions. They stay visible, also above the keyboard. */
  footer?: ReactNode;
}

/** Scrolling content that keeps the focused field clear of the keyboard and the footer. */
export const ScreenScroll = ({
  footer,
  contentContainerStyle,
  ...scrollProps
}: ScreenScrollProps) => {
  const paddingBottom = useBottomPadding(Boolean(footer));
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...scrollProps}
      />
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.lg },
});
