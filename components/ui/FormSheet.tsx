import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

interface FormSheetProps extends Omit<SheetProps, 'shouldClose'> {
  isDirty: boolean;
}

/** A sheet that asks before it discards unsaved input. */
export const FormSheet = ({ isDirty, footer, ...sheetProps }: FormSheetProps) => {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Sheet
      {...sheetProps}
      shouldClose={() => {
        Keyboard.dismiss();
        setIsConfirming(isDirty);
        return !isDirty;
      }}
      footer={
        isConfirming ? (
          <DiscardPrompt
            onDiscard={sheetProps.onClose}
            onKeepEditing={() => setIsConfirming(false)}
          />
        ) : (
          footer
        )
      }
    />
  );
};
