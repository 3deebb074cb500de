import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/network/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useDeleteMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignIn';

interface AccountSheetProps {
  onClose: () => void;
}

const SignOutSheet = ({ onClose }: AccountSheetProps) => {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.action')}
      dismissLabel={t('settings.signOut.dismiss')}
      isDestructive={false}
      isAvailableOffline
      mutation={signOut}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
};

const DeleteAccountSheet = ({ onClose }: AccountSheetProps) => {
  const { t } = useTranslation();
  const deletion = useDeleteMe();

  return (
    <ConfirmSheet
      title={t('settings.delete.title')}
      message={t('settings.delete.message')}
      confirmLabel={t('settings.delete.confirm')}
      dismissLabel={t('settings.delete.dismiss')}
      mutation={deletion}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
};

export const AccountSection = () => {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);

  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        <Row
          leading={<IconTile icon="log-out" color="slate" />}
          title={t('settings.signOut.action')}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <Row
          leading={<IconTile icon="trash" color="red" />}
          title={t('settings.delete.action')}
          titleColor="danger"
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </Section>
  );
};
