import type { DateTimeInputProps } from '@/types/services';

export const HtmlDateTimeInput = ({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  accessibilityLabel,
}: DateTimeInputProps) => (
  <input
    className="date-time-input"
    type={mode}
    aria-label={accessibilityLabel}
    value={value}
    min={minimumDate}
    max={maximumDate}
    onChange={(event) => {
      // A native picker has no empty value.
      if (event.target.value) onChange(event.target.value);
    }}
  />
);
