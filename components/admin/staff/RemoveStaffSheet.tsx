import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/network/ConfirmSheet';
import { useShowToast } from '@/contexts/ToastContext';
import { useRemoveStaff } from '@/hooks/useStaff';
import type { StaffMember } from '@/lib/api/schema';

interface RemoveStaffSheetProps {
  mosqueId: string;
  member: StaffMember;
  isLastAdmin: boolean;
  onClose: () => void;
}

export const RemoveStaffSheet = ({
  mosqueId,
  member,
  isLastAdmin,
  onClose,
}: RemoveStaffSheetProps) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const removal = useRemoveStaff(mosqueId, member.userId);
  const { email } = member;
  const adminConsequence = isLastAdmin ? 'lastAdmin' : 'admin';
  const consequence = member.role === 'volunteer' ? 'volunteer' : adminConsequence;

  return (
    <ConfirmSheet
      title={t('profile.staff.removeTitle')}
      message={t(`profile.staff.removeMessage.${consequence}`, { email })}
      confirmLabel={t('profile.staff.removeConfirm')}
      mutation={removal}
      onConfirm={() =>
        removal.mutate(undefined, {
          onSuccess: () => {
            onClose();
            showToast({ title: t('profile.staff.removed', { email }) });
          },
        })
      }
      onClose={onClose}
    />
  );
};
