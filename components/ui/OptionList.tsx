import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  isDisabled?: boolean;
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  isSelected: boolean;
  onPress: () => void;
}

export const OptionRow = ({ label, detail, isDisabled, isSelected, onPress }: OptionRowProps) => (
  <Touchable
    feedback="fade"
    role="radio"
    aria-checked={isSelected}
    disabled={isDisabled}
    onPress={() => {
      playHaptic('selection');
      onPress();
    }}
    style={styles.row}
  >
    <AppText color={isDisabled ? 'textSecondary' : 'text'} style={styles.label}>
      {label}
    </AppText>
    {detail && (
      <AppText variant="subhead" color="textSecondary" style={styles.detail}>
        {detail}
      </AppText>
    )}
    {!isDisabled && (
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={sizes.iconLarge}
        color={isSelected ? 'button' : 'outline'}
      />
    )}
  </Touchable>
);

interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export const OptionList = <Value extends string | number>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) => (
  <RowGroup>
    {options.map(({ value: optionValue, ...rowProps }) => (
      <OptionRow
        key={optionValue}
        {...rowProps}
        isSelected={optionValue === value}
        onPress={() => onChange(optionValue)}
      />
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  detail: { maxWidth: '45%' },
});
