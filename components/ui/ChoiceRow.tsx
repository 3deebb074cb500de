import { useState, type ReactNode } from 'react';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import type { Option } from '@/components/ui/OptionList';
import { Row } from '@/components/ui/Row';

interface ChoiceRowProps<Value> {
  title: string;
  leading?: ReactNode;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current option and opens a sheet to pick another. */
export const ChoiceRow = <Value extends string | number>({
  title,
  leading,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        leading={leading}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
