import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useFormRules } from '@/hooks/useFormRules';
import { useMosquePosition } from '@/hooks/useMosqueProfile';
import { usePermission } from '@/hooks/usePermission';
import { LIMITS } from '@/lib/api/limits';
import { formatCoordinate, parseCoordinatePair, type MosqueDetailValues } from '@/lib/mosqueForm';
import { PositionError } from '@/lib/positionError';

const COORDINATE_NAMES = ['lat', 'lng'] as const;

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type Coordinates = Record<(typeof COORDINATE_NAMES)[number], number>;

interface CoordinateFieldProps {
  name: keyof Coordinates;
  onPastePair: (coordinates: Coordinates) => void;
}

const CoordinateField = ({ name, onPastePair }: CoordinateFieldProps) => {
  const { t } = useTranslation();
  const { createDecimalRules } = useFormRules();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<MosqueDetailValues>({
    name,
    rules: {
      required: t('errors.field.required'),
      ...createDecimalRules(LIMITS.MosqueCreate[name]),
    },
  });

  const changeText = (text: string) => {
    // A pair that is being typed is still incomplete when it first matches.
    const isKeystroke = text.slice(0, -1) === value;
    const pair = isKeystroke ? null : parseCoordinatePair(text);
    return pair ? onPastePair(pair) : onChange(text);
  };

  return (
    <View style={styles.coordinate}>
      <TextField
        ref={ref}
        label={t(`profile.position.${name}`)}
        value={value}
        onChangeText={changeText}
        onBlur={onBlur}
        error={fieldState.error?.message}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        autoCorrect={false}
        style={styles.input}
      />
    </View>
  );
};

export const CoordinateFields = () => {
  const { t } = useTranslation();
  const { setValue } = useFormContext<MosqueDetailValues>();
  const measurement = useMosquePosition();
  const permission = usePermission('location');
  const failureReason = measurement.error instanceof PositionError && measurement.error.reason;
  const needsSettings = failureReason === 'denied' && permission.state === 'blocked';

  const setCoordinates = (coordinates: Coordinates) => {
    for (const name of COORDINATE_NAMES) {
      setValue(name, formatCoordinate(coordinates[name]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  };

  return (
    <>
      <Section title={t('profile.position.title')} footnote={t('profile.position.hint')}>
        <Button
          variant="tonal"
          icon="locate"
          label={t('profile.position.measure')}
          isLoading={measurement.isPending}
          onPress={() => measurement.mutate(undefined, { onSuccess: setCoordinates })}
        />
        {measurement.isError && (
          <Notice
            isAlert
            tone="accent"
            icon="location-outline"
            message={t(`profile.position.${failureReason || 'unavailable'}`)}
            action={
              needsSettings
                ? { label: t('common.openSettings'), onPress: permission.requestOrOpenSettings }
                : undefined
            }
          />
        )}
      </Section>
      <View style={styles.coordinates}>
        {COORDINATE_NAMES.map((name) => (
          <CoordinateField key={name} name={name} onPastePair={setCoordinates} />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  coordinates: { flexDirection: 'row', gap: spacing.md },
  coordinate: { flex: 1 },
  input: { writingDirection: 'ltr' },
});
