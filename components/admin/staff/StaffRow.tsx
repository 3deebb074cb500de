import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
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

export const StaffRow = ({ member: { displayName, email, role }, onRemove }: StaffRowProps) => {
  const { t } = useTranslation();
  const name = displayName ?? email;
  const isVolunteer = role === 'volunteer';

  return (
    <Row
      leading={<Avatar name={name} />}
      title={displayName ?? t('profile.staff.notSignedIn')}
      titleColor={displayName === null ? 'textSecondary' : 'text'}
      subtitle={email}
      trailing={
        onRemove && (
          <IconButton
            icon="person-remove-outline"
            label={t('profile.staff.removeMember', { name })}
            fill="surface"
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
