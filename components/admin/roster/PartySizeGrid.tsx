import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Arch } from '@/components/brand/Arch';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { LIMITS } from '@/lib/api/limits';

const COMMON_SIZE_COUNT = 10;
const ARCH_WIDTH = 54;

interface PartySizeGridProps {
  spotsLeft: number;
  /** The size whose request is in flight. */
  pendingSize: number | undefined;
  onSelect: (size: number) => void;
}

/** One arch for each party size. A press submits at once. */
export const PartySizeGrid = ({ spotsLeft, pendingSize, onSelect }: PartySizeGridProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isExpanded, setIsExpanded] = useState(false);
  const sizeCount = isExpanded ? LIMITS.WalkInCreate.spots.maximum : COMMON_SIZE_COUNT;
  const availability =
    spotsLeft > 0 ? t('door.walkIn.hint', { count: spotsLeft }) : t('door.walkIn.full');

  return (
    <>
      <Field
        label={t('door.walkIn.partySize')}
        hint={isOffline ? t('common.needsConnection') : availability}
      >
        <View style={styles.grid}>
          {Array.from({ length: sizeCount }, (_, index) => index + 1).map((size) => {
            const isAvailable = size <= spotsLeft && !isOffline;
            return (
              <Touchable
                key={size}
                aria-label={t('door.walkIn.addLabel', { count: size })}
                aria-busy={size === pendingSize}
                disabled={!isAvailable || pendingSize !== undefined}
                onPress={() => onSelect(size)}
                style={styles.cell}
              >
                <Arch
                  width={ARCH_WIDTH}
                  stroke={isAvailable ? 'accent' : 'border'}
                  fill={isAvailable ? 'surface' : undefined}
                />
                <View style={styles.label}>
                  {size === pendingSize ? (
                    <ActivityIndicator color={colors.primary} />
                  ) : (
                    <AppText variant="title" color={isAvailable ? 'text' : 'textSecondary'}>
                      {size}
                    </AppText>
                  )}
                </View>
              </Touchable>
            );
          })}
        </View>
      </Field>
      {!isExpanded && spotsLeft > COMMON_SIZE_COUNT && (
        <Button
          variant="plain"
          isCompact
          label={t('door.walkIn.largerParty')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '20%', alignItems: 'center' },
  label: { position: 'absolute', top: spacing.lg, bottom: 0, justifyContent: 'center' },
});
