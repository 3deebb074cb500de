import { useState } from 'react';

import { DisplayNameSheet } from '@/components/settings/DisplayNameSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { sizes } from '@/constants/theme';
import type { User } from '@/lib/api/schema';

interface ProfileSectionProps {
  user: User;
}

export const ProfileSection = ({ user }: ProfileSectionProps) => {
  const [isEditing, setIsEditing] = useState(false);
  const displayName = user.displayName ?? '';

  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={displayName} size={sizes.control} />}
          title={displayName}
          subtitle={user.email}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <DisplayNameSheet displayName={displayName} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
};
