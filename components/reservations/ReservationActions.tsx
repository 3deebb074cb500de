import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WriteButton } from '@/components/network/WriteButton';
import { CancelSheet } from '@/components/reservations/CancelSheet';
import { ChangeSpotsSheet } from '@/components/reservations/ChangeSpotsSheet';
import { CheckInAction } from '@/components/reservations/CheckInAction';
import { SwitchTimeSheet } from '@/components/reservations/SwitchTimeSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow, buttonRowStyles } from '@/components/ui/ButtonRow';
import { sizes, spacing } from '@/constants/theme';
import { useClock, useClockSelector } from '@/contexts/ClockContext';
import { useTimetable } from '@/hooks/useTimetable';
import type { Reservation } from '@/lib/api/schema';
import { hasPassed } from '@/lib/clock';
import { isActive, listAlternativeSessions } from '@/lib/reservations';

interface ReservationActionsProps {
  reservation: Reservation;
}

export const ReservationActions = ({ reservation }: ReservationActionsProps) => {
  const { t } = useTranslation();
  const clock = useClock();
  const { status, session, mosque } = reservation;
  const { data: sessions = [] } = useTimetable(mosque.id);
  const [chosenSheet, setChosenSheet] = useState<'change' | 'switch' | 'cancel' | null>(null);
  const isLocked = useClockSelector((now) => hasPassed(session.locksAt, now));
  const hasAlternatives = useClockSelector(
    (now) => listAlternativeSessions(reservation, sessions, now).length > 0,
  );
  const canSwitch = status === 'reserved' && !isLocked && hasAlternatives;
  // A sheet closes by itself when a refetch shows that the reservation has ended.
  const openSheet = isActive(reservation) || status === 'waitlisted' ? chosenSheet : null;
  const sheetProps = { reservation, onClose: () => setChosenSheet(null) };
  const buttonProps = {
    isCompact: canSwitch,
    isDisabled: isLocked,
    style: [buttonRowStyles.other, styles.button],
  };

  return (
    <View style={styles.actions}>
      {isActive(reservation) ? (
        <>
          <CheckInAction reservation={reservation} />
          <ButtonRow>
            <WriteButton
              {...buttonProps}
              variant="outlined"
              label={t('reservations.change.action')}
              onPress={() => setChosenSheet('change')}
            />
            {canSwitch && (
              <WriteButton
                {...buttonProps}
                variant="outlined"
                label={t('reservations.switch.action')}
                onPress={() => setChosenSheet('switch')}
              />
            )}
            <WriteButton
              {...buttonProps}
              variant="dangerOutlined"
              label={t('reservations.cancel.action')}
              onPress={() => setChosenSheet('cancel')}
            />
          </ButtonRow>
          {isLocked && (
            <AppText variant="footnote" color="textSecondary" isCentered>
              {t('reservations.locked')}
            </AppText>
          )}
        </>
      ) : (
        <Button
          label={t('reservations.seeTimes')}
          onPress={() => router.dismissTo(`/mosque/${mosque.id}`)}
        />
      )}
      {status === 'waitlisted' && (
        <WriteButton
          variant="dangerOutlined"
          label={t('reservations.leave.action')}
          onPress={() => setChosenSheet('cancel')}
        />
      )}
      {openSheet === 'change' && <ChangeSpotsSheet {...sheetProps} />}
      {openSheet === 'cancel' && <CancelSheet {...sheetProps} />}
      {openSheet === 'switch' && (
        <SwitchTimeSheet
          {...sheetProps}
          alternatives={listAlternativeSessions(reservation, sessions, clock.getTime())}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // At the bottom of a tall screen; on a short one they scroll, and never cover the QR code.
  actions: { marginTop: 'auto', gap: spacing.md },

  button: { minHeight: sizes.control, paddingHorizontal: spacing.sm },
});
