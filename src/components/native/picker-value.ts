import type { DateTimePickerProps } from '../../services/views/views';

type PickerMode = DateTimePickerProps['mode'];

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/**
 * Native pickers work in the device's time zone. A date is parsed at noon and a
 * time on a fixed day, so that no daylight-saving gap can shift the value.
 */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()]
        .map(padNumber)
        .join('-')
    : [date.getHours(), date.getMinutes()].map(padNumber).join(':');
}
