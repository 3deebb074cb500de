import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MosqueStatusChip } from '@/components/mosques/MosqueStatusChip';
import { AppText } from '@/components/ui/AppText';
import { ChipRow } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { useMosqueRequests } from '@/hooks/useMe';
import type { User } from '@/lib/api/schema';
import { getMosqueRole } from '@/lib/roles';

interface MosqueRequestSectionProps {
  user: User;
  requestsQuery: ReturnType<typeof useMosqueRequests>;
}

export const MosqueRequestSection = ({ user, requestsQuery }: MosqueRequestSectionProps) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requests = requestsQuery.data ?? [];
  const hasPendingRequest = requests.some(({ status }) => status === 'pending');

  return (
    <Section
      title={t('settings.yourMosque')}
      footnote={hasPendingRequest ? t('settings.pendingFootnote') : undefined}
    >
      <RowGroup>
        {requests.map(({ id, name, status, rejectionReason }) => (
          <Row
            key={id}
            leading={<IconTile icon="moon" />}
            title={name}
            onPress={getMosqueRole(user, id) ? () => router.push(`/admin/${id}`) : undefined}
          >
            <ChipRow>
              <MosqueStatusChip status={status} />
            </ChipRow>
            {rejectionReason && (
              <AppText variant="footnote" color="textSecondary">
                {rejectionReason}
              </AppText>
            )}
          </Row>
        ))}
        <Row
          leading={<IconTile icon="add-circle" color="green" />}
          title={t('mosques.register')}
          onPress={() => router.push('/register-mosque')}
        />
      </RowGroup>
      {requestsQuery.isError && !isOffline && (
        <Notice
          icon="alert-circle-outline"
          message={t('settings.requestsFailed')}
          action={{ label: t('common.tryAgain'), onPress: requestsQuery.refetch }}
        />
      )}
      {requestsQuery.isPending && isOffline && (
        <Notice icon="cloud-offline-outline" message={t('settings.requestsOffline')} />
      )}
    </Section>
  );
};
