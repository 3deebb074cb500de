import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { TimezoneSheet } from '@/components/admin/profile/TimezoneSheet';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { MosqueDetailValues } from '@/lib/mosqueForm';
import { splitTimezone } from '@/lib/timezones';

export const TimezoneField = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<MosqueDetailValues>({
    name: 'timezone',
    rules: { required: t('profile.timezone.required') },
  });
  const { city, region } = splitTimezone(value);

  return (
    <Field
      label={t('profile.timezone.label')}
      hint={t('profile.timezone.hint')}
      error={error?.message}
    >
      <Touchable
        feedback="fade"
        aria-label={t('profile.timezone.label')}
        aria-valuetext={city}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
        style={[
          styles.control,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.border },
        ]}
      >
        <AppText style={styles.city}>{city}</AppText>
        <AppText variant="subhead" color="textSecondary" style={styles.region}>
          {region}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      {isSheetOpen && (
        <TimezoneSheet value={value} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  city: { flex: 1 },
  region: { maxWidth: '45%' },
});
