import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimeInputProps } from '@/types/services';

import { DateTimeInput } from '../DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that reach the native picker of the current platform. */
const openPicker = (props: Partial<DateTimeInputProps>) => {
  render(
    <DateTimeInput
      mode="date"
      value="2027-03-28"
      formattedValue="Sun 28 March"
      is24Hour={false}
      accessibilityLabel="Date"
      onChange={jest.fn()}
      {...props}
    />,
  );
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
};

test('shows a date on the same day in the time zone of the device', () => {
  expect(openPicker({ value: '2027-03-28' }).value).toEqual(new Date(2027, 2, 28, 12));
});

test('shows a time with the same hour and minute', () => {
  const { value } = openPicker({ mode: 'time', value: '01:30' });

  expect([value.getHours(), value.getMinutes()]).toEqual([1, 30]);
});

test('includes the whole of the first and last days in the range', () => {
  expect(openPicker({ minimumDate: '2027-03-01', maximumDate: '2027-03-31' })).toMatchObject({
    minimumDate: new Date(2027, 2, 1),
    maximumDate: new Date(2027, 2, 31, 23, 59, 59, 999),
  });
});

test.each([
  ['date', '2027-03-28', '2027-04-02'],
  ['time', '13:30', '00:05'],
] as const)('reports a chosen %s without a time zone', (mode, value, expected) => {
  const onChange = jest.fn();

  openPicker({ mode, value, onChange }).onValueChange({}, new Date(2027, 3, 2, 0, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});
