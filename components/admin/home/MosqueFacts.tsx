import { useTranslation } from 'react-i18next';

import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ManagedMosque } from '@/lib/api/schema';

interface MosqueFactsProps {
  mosque: ManagedMosque;
}

/** What an operator checks before deciding on a mosque. */
export const MosqueFacts = ({ mosque }: MosqueFactsProps) => {
  const { t } = useTranslation();
  const { addressText, area, lat, lng, timezone, requesterName, requesterEmail } = mosque;

  return (
    <RowGroup>
      <InfoRow
        icon="location"
        title={t('admin.address')}
        body={[addressText, area].filter(Boolean).join('\n')}
      />
      <InfoRow icon="globe" title={t('admin.position')} body={`${lat}, ${lng}\n${timezone}`} />
      {requesterEmail && (
        <InfoRow
          icon="person"
          title={t('admin.requester')}
          body={[requesterName, requesterEmail].filter(Boolean).join('\n')}
        />
      )}
    </RowGroup>
  );
};
