import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** U+200C keeps two Arabic initials from joining into a word. */
const ZERO_WIDTH_NON_JOINER = '\u200C';

const getInitials = (name: string): string =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase())
    .join(ZERO_WIDTH_NON_JOINER);

interface AvatarProps {
  name: string;
  size?: number;
}

export const Avatar = ({ name, size = sizes.tile }: AvatarProps) => {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors.surfaceMuted }]}
    >
      <AppText variant="subheadStrong" color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
