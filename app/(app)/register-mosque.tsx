import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RegistrationForm } from '@/components/admin/profile/RegistrationForm';
import { RegistrationReceipt } from '@/components/admin/profile/RegistrationReceipt';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import type { Mosque } from '@/lib/api/schema';

export default function RegisterMosqueScreen() {
  const { t } = useTranslation();
  const [registeredMosque, setRegisteredMosque] = useState<Mosque | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('profile.register.title')} />
      {registeredMosque ? (
        <RegistrationReceipt mosqueName={registeredMosque.name} />
      ) : (
        <RegistrationForm onRegistered={setRegisteredMosque} />
      )}
    </Screen>
  );
}
