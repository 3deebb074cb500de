import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { usePermission } from '@/hooks/usePermission';
import { usePosition } from '@/hooks/usePosition';

const LocationNote = () => {
  const { t } = useTranslation();
  const { state, requestOrOpenSettings } = usePermission('location');

  if (state === 'granted') {
    return <Notice icon="location-outline" message={t('mosques.locationUnavailable')} />;
  }
  return (
    <Notice
      icon="location-outline"
      message={t(
        state === 'undetermined' ? 'mosques.locationUndetermined' : 'mosques.locationDenied',
      )}
      action={{
        label: t(state === 'blocked' ? 'common.openSettings' : 'common.allow'),
        onPress: requestOrOpenSettings,
      }}
    />
  );
};

interface MosqueListHeadingProps {
  isSearching: boolean;
  isSortedByDistance: boolean;
}

/** Names the order of the list, and says why when it is not by distance. */
export const MosqueListHeading = ({ isSearching, isSortedByDistance }: MosqueListHeadingProps) => {
  const { t } = useTranslation();
  const position = usePosition();
  const orderKey = isSortedByDistance ? 'mosques.nearestFirst' : 'mosques.alphabetical';

  return (
    <>
      {position === null && !isSortedByDistance && <LocationNote />}
      <View style={styles.title}>
        <SectionTitle>{t(isSearching ? 'mosques.searchResults' : orderKey)}</SectionTitle>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm, marginBottom: -spacing.xs },
});
