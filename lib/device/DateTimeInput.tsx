import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';

import { palettes } from '@/constants/colors';
import { motion, radii, sizes, spacing } from '@/constants/theme';
import { maxFontScale, typographyByDirection } from '@/constants/typography';
import type { DateTimeInputProps } from '@/types/services';

/** No time zone changed its offset on this day, so every time of day exists on it. */
const REFERENCE_DAY = '2001-01-10';
const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The native pickers exchange Date objects, which they display in the device's time zone. */
const toPickerProps = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps) => ({
  mode,
  value: parseISO(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DAY}T${value}`),
  minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
  maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, VALUE_FORMATS[mode])),
});

// The app applies its theme through Appearance, so the native scheme is the app's scheme.
const useColors = () => palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];

/** iOS has no 24-hour option: its picker follows the device's setting. */
const CompactPicker = (props: DateTimeInputProps) => {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <DateTimePicker
        {...toPickerProps(props)}
        display="compact"
        accentColor={colors.primary}
        accessibilityLabel={props.accessibilityLabel}
      />
    </View>
  );
};

const DialogButton = (props: DateTimeInputProps) => {
  const colors = useColors();
  const { accessibilityLabel, formattedValue, is24Hour } = props;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={formattedValue}
      onPress={() => DateTimePickerAndroid.open({ ...toPickerProps(props), is24Hour })}
      style={({ pressed }) => [
        styles.frame,
        styles.button,
        { backgroundColor: colors.surface, borderColor: colors.border },
        pressed && styles.pressed,
      ]}
    >
      <Text
        maxFontSizeMultiplier={maxFontScale.system}
        style={[typographyByDirection.ltr.body, { color: colors.text }]}
      >
        {formattedValue}
      </Text>
    </Pressable>
  );
};

export const DateTimeInput = Platform.OS === 'ios' ? CompactPicker : DialogButton;

const styles = StyleSheet.create({
  frame: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center' },
  button: { paddingHorizontal: spacing.lg, borderWidth: 1, borderRadius: radii.control },
  pressed: { opacity: motion.pressedOpacity },
});
