import { useState, type ReactNode } from 'react';

import { OptionList, type Option } from '@/components/ui/OptionList';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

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
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <OptionList
            options={options}
            value={value}
            onChange={(nextValue) => {
              setIsOpen(false);
              onChange(nextValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
};
