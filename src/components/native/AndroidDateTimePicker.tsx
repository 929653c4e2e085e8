import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../services/views/views';
import { formatPickerValue, parsePickerValue } from './picker-value';

/** Uses the imperative API: the library's component reopens on a re-render. */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const getInitialDate = useEffectEvent(() => parsePickerValue(mode, value));
  const reportResult = useEffectEvent((date: Date | null) =>
    date ? onConfirm(formatPickerValue(mode, date)) : onDismiss(),
  );

  useEffect(() => {
    let isOpen = true;

    function handleClose(date: Date | null): void {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        void DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}
