import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';
import type { StaffMember } from '@/lib/api/schema';

interface StaffRowProps {
  member: StaffMember;
  /** Omitted when the signed-in user may not remove this member. */
  onRemove?: () => void;
}

/** Shows no name: that would tell an administrator whether any typed address has an account. */
export const StaffRow = ({ member: { email, role }, onRemove }: StaffRowProps) => {
  const { t } = useTranslation();
  const isVolunteer = role === 'volunteer';

  return (
    <Row
      title={email}
      trailing={
        onRemove && (
          <IconButton
            icon="person-remove-outline"
            label={t('profile.staff.removeMember', { email })}
            fill="surfaceMuted"
            onPress={onRemove}
          />
        )
      }
    >
      <Chip
        tone={isVolunteer ? 'success' : 'primary'}
        icon={isVolunteer ? 'scan' : 'key'}
        label={t(isVolunteer ? 'profile.staff.role.volunteer' : 'profile.staff.role.admin')}
        style={styles.chip}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
