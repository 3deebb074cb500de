import { OptionList, type Option } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';

interface ChoiceSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A list of options that closes on a choice. */
export const ChoiceSheet = <Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) => (
  <Sheet title={title} onClose={onClose}>
    <OptionList
      options={options}
      value={value}
      onChange={(chosenValue) => {
        onChange(chosenValue);
        onClose();
      }}
    />
  </Sheet>
);
