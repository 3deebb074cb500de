import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFailureNotice } from '@/components/admin/profile/FormFailureNotice';
import { GroupTitle } from '@/components/admin/profile/GroupTitle';
import { MosqueDetailFields } from '@/components/admin/profile/MosqueDetailFields';
import { MosqueSettingFields } from '@/components/admin/profile/MosqueSettingFields';
import { StaffSection } from '@/components/admin/staff/StaffSection';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { WriteButton } from '@/components/network/WriteButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow, buttonRowStyles } from '@/components/ui/ButtonRow';
import { useMosque } from '@/hooks/useMosques';
import type { ProfileEditor } from '@/hooks/useProfileEditor';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useStaff } from '@/hooks/useStaff';
import type { Role } from '@/lib/api/schema';

interface ProfilePanelProps {
  mosqueId: string;
  role: Role;
  today: string;
  editor: ProfileEditor;
}

export const ProfilePanel = ({ mosqueId, role, today, editor }: ProfilePanelProps) => {
  const { t } = useTranslation();
  const mosqueQuery = useMosque(mosqueId);
  const staffQuery = useStaff(mosqueId);
  const refreshControl = useRefreshControl(() =>
    Promise.all([mosqueQuery.refetch(), staffQuery.refetch()]),
  );

  const footer = editor.isDirty && (
    <>
      <FormFailureNotice error={editor.update.error} />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.discard')}
          isDisabled={editor.update.isPending}
          onPress={editor.discardChanges}
          style={buttonRowStyles.other}
        />
        <WriteButton
          label={t('common.saveChanges')}
          isLoading={editor.update.isPending}
          onPress={editor.saveChanges}
          style={buttonRowStyles.main}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormProvider {...editor.form}>
      <ScreenScroll refreshControl={refreshControl} footer={footer}>
        <OfflineBanner query={mosqueQuery} />
        <GroupTitle>{t('profile.detailsTitle')}</GroupTitle>
        <MosqueDetailFields />
        <GroupTitle>{t('profile.settingsTitle')}</GroupTitle>
        <MosqueSettingFields today={today} />
        <GroupTitle>{t('profile.staff.title')}</GroupTitle>
        <StaffSection mosqueId={mosqueId} role={role} query={staffQuery} />
      </ScreenScroll>
    </FormProvider>
  );
};
