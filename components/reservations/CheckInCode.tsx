import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/ui/AppText';
import { palettes } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { formatCheckInCode } from '@/lib/format';

interface CheckInCodeProps {
  code: string;
  size: number;
}

/** The QR code and its text. The screen stays awake and bright while they show. */
export const CheckInCode = ({ code, size }: CheckInCodeProps) => {
  const { t } = useTranslation();
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.keepBright(), [display]));

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t('reservations.qrCode')} style={styles.quietZone}>
        <QRCode
          value={code}
          size={size}
          color={palettes.dark.background}
          backgroundColor={palettes.light.surface}
        />
      </View>
      <AppText
        variant="title"
        selectable
        aria-label={t('reservations.codeLabel', { characters: [...code].join(', ') })}
        style={styles.text}
      >
        {formatCheckInCode(code)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  quietZone: { paddingVertical: spacing.lg },
  text: { letterSpacing: 3, writingDirection: 'ltr' },
});
