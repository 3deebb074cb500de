import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/theme';

interface InfoRowProps {
  icon: IconName;
  title: string;
  body: string;
}

/** A row of a `RowGroup` that holds a paragraph of any length. */
export const InfoRow = ({ icon, title, body }: InfoRowProps) => (
  <View accessible style={styles.row}>
    <IconTile icon={icon} />
    <View style={styles.lines}>
      <AppText variant="headline">{title}</AppText>
      <AppText variant="subhead" color="textSecondary">
        {body}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.xs },
});
