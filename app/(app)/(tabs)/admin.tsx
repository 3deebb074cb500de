import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagedMosqueCard } from '@/components/admin/home/ManagedMosqueCard';
import { MosqueReviewSheet } from '@/components/admin/home/MosqueReviewSheet';
import { OperatorMosqueRow } from '@/components/admin/home/OperatorMosqueRow';
import { Screen } from '@/components/navigation/Screen';
import { ScreenTitle } from '@/components/navigation/ScreenTitle';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { PagedList } from '@/components/network/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useManagedMosques } from '@/hooks/useManagedMosques';
import { useMe } from '@/hooks/useMe';
import type { ManagedMosque, ManagedMosqueScope } from '@/lib/api/schema';
import { isOperator } from '@/lib/roles';

const OPERATOR_SCOPES = ['pending', 'all', 'mine'] as const;
const EMPTY_ICONS = { pending: 'checkmark-done', all: 'search', mine: 'key-outline' } as const;

export default function AdminHomeScreen() {
  const { t } = useTranslation();
  const { data: user } = useMe();
  const [operatorScope, setOperatorScope] = useState<ManagedMosqueScope>('pending');
  const [searchInput, setSearchInput] = useState('');
  const [reviewedMosque, setReviewedMosque] = useState<ManagedMosque | null>(null);
  const canOperate = isOperator(user);
  const scope = canOperate ? operatorScope : 'mine';
  const searchText = useDebouncedValue(searchInput.trim());
  const query = useManagedMosques(scope, scope === 'all' ? searchText : '');
  const mosques = query.data;

  return (
    <Screen>
      <PagedList
        query={query}
        items={mosques}
        keyExtractor={(mosque) => mosque.id}
        renderItem={({ item, index }) =>
          scope === 'mine' ? (
            <ManagedMosqueCard mosque={item} />
          ) : (
            <RowGroupItem isFirst={index === 0} isLast={item === mosques?.at(-1)}>
              <OperatorMosqueRow mosque={item} onPress={() => setReviewedMosque(item)} />
            </RowGroupItem>
          )
        }
        header={
          <>
            <ScreenTitle>{t('admin.title')}</ScreenTitle>
            {canOperate && (
              <SegmentedControl
                options={OPERATOR_SCOPES.map((value) => ({
                  value,
                  label: t(`admin.scope.${value}`),
                }))}
                value={scope}
                onChange={setOperatorScope}
              />
            )}
            {scope === 'all' && (
              <SearchField
                value={searchInput}
                onChangeText={setSearchInput}
                placeholder={t('mosques.searchPlaceholder')}
              />
            )}
            <OfflineBanner query={query} />
          </>
        }
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[scope]}
            title={t(`admin.empty.${scope}.title`)}
            message={t(`admin.empty.${scope}.message`)}
            action={
              canOperate && scope !== 'all'
                ? { label: t('mosques.showAll'), onPress: () => setOperatorScope('all') }
                : undefined
            }
          />
        }
      />
      {reviewedMosque && (
        <MosqueReviewSheet mosque={reviewedMosque} onClose={() => setReviewedMosque(null)} />
      )}
    </Screen>
  );
}
