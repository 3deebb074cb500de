import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddStaffSheet } from '@/components/admin/staff/AddStaffSheet';
import { RemoveStaffSheet } from '@/components/admin/staff/RemoveStaffSheet';
import { StaffRow } from '@/components/admin/staff/StaffRow';
import type { QueryStatus } from '@/components/network/OfflineBanner';
import { QueryFallback } from '@/components/network/QueryFallback';
import { WriteButton } from '@/components/network/WriteButton';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { Role, StaffMember } from '@/lib/api/schema';

interface StaffSectionProps {
  mosqueId: string;
  /** The signed-in user's role. Only an operator adds and removes administrators. */
  role: Role;
  query: QueryStatus & { data: StaffMember[] | undefined };
}

export const StaffSection = ({ mosqueId, role, query }: StaffSectionProps) => {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<StaffMember | null>(null);
  const members = query.data;
  const canManageAdmins = role === 'operator';

  if (!members) {
    return <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} />} />;
  }
  const adminCount = members.filter((member) => member.role === 'admin').length;

  return (
    <Section
      footnote={t(canManageAdmins ? 'profile.staff.operatorHint' : 'profile.staff.adminHint')}
    >
      {adminCount === 0 && (
        <Notice tone="accent" icon="alert-circle" message={t('profile.staff.noAdministrator')} />
      )}
      <RowGroup>
        {members.map((member) => (
          <StaffRow
            key={member.userId}
            member={member}
            onRemove={
              canManageAdmins || member.role === 'volunteer'
                ? () => setMemberToRemove(member)
                : undefined
            }
          />
        ))}
      </RowGroup>
      <WriteButton
        variant="tonal"
        icon="person-add-outline"
        label={t(canManageAdmins ? 'profile.staff.addMember' : 'profile.staff.addVolunteer')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddStaffSheet
          mosqueId={mosqueId}
          members={members}
          canManageAdmins={canManageAdmins}
          onClose={() => setIsAdding(false)}
        />
      )}
      {memberToRemove && (
        <RemoveStaffSheet
          mosqueId={mosqueId}
          member={memberToRemove}
          isLastAdmin={memberToRemove.role === 'admin' && adminCount === 1}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </Section>
  );
};
