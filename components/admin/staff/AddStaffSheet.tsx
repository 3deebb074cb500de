import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/EmailField';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useShowToast } from '@/contexts/ToastContext';
import { useFormRules } from '@/hooks/useFormRules';
import { useAssignStaff } from '@/hooks/useStaff';
import type { StaffAssignment, StaffMember } from '@/lib/api/schema';

const ROLES: StaffAssignment['role'][] = ['admin', 'volunteer'];

interface AddStaffSheetProps {
  mosqueId: string;
  members: StaffMember[];
  canManageAdmins: boolean;
  onClose: () => void;
}

export const AddStaffSheet = ({
  mosqueId,
  members,
  canManageAdmins,
  onClose,
}: AddStaffSheetProps) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { showFieldErrors } = useFormRules();
  const assignment = useAssignStaff(mosqueId);
  const form = useForm({ defaultValues: { email: '' } });
  const [role, setRole] = useState<StaffAssignment['role']>(
    canManageAdmins ? 'admin' : 'volunteer',
  );

  const addMember = form.handleSubmit((values) => {
    const email = values.email.trim().toLowerCase();
    const currentRole = members.find((member) => member.email === email)?.role;
    // The server would replace the role, and so demote an administrator without a confirmation.
    if (currentRole === role || currentRole === 'admin') {
      form.setError('email', { message: t('profile.staff.alreadyMember') });
      return;
    }
    assignment.mutate(
      { email, role },
      {
        onSuccess: () => {
          onClose();
          showToast({
            title: t(`profile.staff.added.${role}`),
            body: t('profile.staff.addedBody', { email }),
          });
        },
        onError: (error) => showFieldErrors(form, error),
      },
    );
  });

  return (
    <FormSheet
      title={t(canManageAdmins ? 'profile.staff.addMember' : 'profile.staff.addVolunteer')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {!form.formState.errors.email && <ErrorNotice error={assignment.error} />}
          <WriteButton
            label={t(`profile.staff.submit.${role}`)}
            isLoading={assignment.isPending}
            onPress={addMember}
          />
        </>
      }
    >
      {canManageAdmins && (
        <SegmentedControl
          options={ROLES.map((value) => ({ value, label: t(`profile.staff.role.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      )}
      <EmailField control={form.control} onSubmit={() => assignment.isPending || addMember()} />
      <Notice message={t(`profile.staff.rights.${role}`)} />
    </FormSheet>
  );
};
