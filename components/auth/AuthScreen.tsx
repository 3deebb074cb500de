import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BrandMark } from '@/components/brand/BrandMark';
import { Sky } from '@/components/brand/Sky';
import { Screen, useBottomPadding } from '@/components/navigation/Screen';
import { AppText } from '@/components/ui/AppText';
import { sizes, spacing } from '@/constants/theme';
import { ThemeScope } from '@/contexts/ThemeContext';

const LARGE_ARCH_WIDTH = 56;
const SMALL_ARCH_WIDTH = 40;
/** Room above the keyboard for the message and the button that follow the field. */
const KEYBOARD_OFFSET = sizes.control + spacing.huge + spacing.xl;

interface AuthScreenProps {
  title: string;
  subtitle: string;
  /** Sets `title` as the app's wordmark. */
  isOpening?: boolean;
  children: ReactNode;
}

/** The night-sky frame of the sign-in steps, which is the same in both schemes. */
export const AuthScreen = ({ title, subtitle, isOpening = false, children }: AuthScreenProps) => {
  const paddingBottom = useBottomPadding(false);

  return (
    <ThemeScope scheme="dark">
      <Screen backdrop={<Sky name="noon" height="62%" />}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <View style={[styles.hero, isOpening && styles.openingHero]}>
            <BrandMark archWidth={isOpening ? LARGE_ARCH_WIDTH : SMALL_ARCH_WIDTH} />
            <View style={styles.lines}>
              <AppText role="heading" variant={isOpening ? 'wordmark' : 'titleLarge'} isCentered>
                {title}
              </AppText>
              <AppText color="textSecondary" isCentered>
                {subtitle}
              </AppText>
            </View>
          </View>
          <View style={styles.form}>{children}</View>
        </KeyboardAwareScrollView>
      </Screen>
    </ThemeScope>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xxl },
  hero: {
    alignItems: 'center',
    gap: spacing.xxl,
    paddingTop: spacing.huge,
    paddingBottom: spacing.xxxl,
  },
  openingHero: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.huge * 2 },
  lines: { alignSelf: 'stretch', gap: spacing.sm },
  form: { gap: spacing.lg },
});
