import { formatPickerValue, parsePickerValue } from './picker-value';

it.each([
  ['date', '2027-01-01'],
  ['date', '2027-03-14'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
] as const)('round-trips the %s %s', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

it("parses a date at noon in the device's time zone", () => {
  expect(parsePickerValue('date', '2027-03-14')).toEqual(
    new Date(2027, 2, 14, 12),
  );
});
