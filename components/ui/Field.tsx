import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Short text at the end of the line under the control, such as a character count. */
  counter?: string;
  children: ReactNode;
}

/** The label, hint and error message around any form control. */
export const Field = ({ label, hint, error, counter, children }: FieldProps) => {
  useAnnouncement(error);
  const message = error ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textSecondary" style={styles.inset}>
        {label}
      </AppText>
      {children}
      {(message ?? counter) && (
        <View style={[styles.footer, styles.inset]}>
          <AppText
            role={error ? 'alert' : undefined}
            variant="footnote"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </AppText>
          {counter && (
            <AppText variant="footnote" color="textSecondary">
              {counter}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
