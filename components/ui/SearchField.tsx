import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export const SearchField = ({ value, onChangeText, placeholder }: SearchFieldProps) => {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          fill="surfaceMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radii.control,
  },
  input: { flex: 1, minHeight: sizes.touchTarget + spacing.xs },
});
