import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';

interface ChooseSessionButtonProps {
  onPress: () => void;
}

/** The second action under an `EmptyState`, whose bottom padding it takes up. */
export const ChooseSessionButton = ({ onPress }: ChooseSessionButtonProps) => {
  const { t } = useTranslation();

  return (
    <Button
      variant="plain"
      label={t('door.roster.chooseOther')}
      onPress={onPress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: -spacing.huge },
});
