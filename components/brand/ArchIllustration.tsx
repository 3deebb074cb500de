import { StyleSheet, View } from 'react-native';

import { Arch } from '@/components/brand/Arch';
import { Icon, type IconName } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';

const MIDDLE_ARCH_WIDTH = 80;
const OUTER_ARCH_WIDTH = 54;
const ICON_SIZE = 32;

interface ArchIllustrationProps {
  icon: IconName;
}

export const ArchIllustration = ({ icon }: ArchIllustrationProps) => (
  <View aria-hidden style={styles.illustration}>
    <Arch width={OUTER_ARCH_WIDTH} stroke="border" fill="surface" />
    <View>
      <Arch width={MIDDLE_ARCH_WIDTH} stroke="accent" fill="accentSoft" />
      <View style={styles.icon}>
        <Icon name={icon} size={ICON_SIZE} color="accentText" />
      </View>
    </View>
    <Arch width={OUTER_ARCH_WIDTH} stroke="border" fill="surface" />
  </View>
);

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  icon: { position: 'absolute', alignSelf: 'center', bottom: spacing.xxl },
});
