import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side. One whose label does not fit, as with large text, takes the next line. */
export const ButtonRow = ({ children }: ButtonRowProps) => (
  <View style={styles.row}>{children}</View>
);

/** The styles of a row's buttons: the main action takes more of the spare width. */
export const buttonRowStyles = StyleSheet.create({
  main: { flexGrow: 3, maxWidth: '100%' },
  other: { flexGrow: 1, maxWidth: '100%' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
