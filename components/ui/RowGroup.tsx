import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a grouped card. Virtualized lists render it directly. */
export const RowGroupItem = ({ isFirst, isLast, children }: RowGroupItemProps) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isLast && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
    </View>
  );
};

interface RowGroupProps {
  children: ReactNode;
}

export const RowGroup = ({ children }: RowGroupProps) => {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
  separator: {
    position: 'absolute',
    start: spacing.lg,
    end: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
  },
});
