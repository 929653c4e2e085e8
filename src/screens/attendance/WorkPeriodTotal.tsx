import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '../../components/indicators/IconText';
import { getWorkedMs } from '../../utils/attendance';
import { formatDay, formatTime } from '../../utils/dates';
import { formatDuration } from '../../utils/durations';
import type { WorkPeriod } from '../../utils/typed-hours';

export interface WorkPeriodTotalProps {
  period: WorkPeriod;
  timeZone: string;
}

/** Shows how typed times were understood, since an earlier end means the next day. */
export function WorkPeriodTotal({
  period,
  timeZone,
}: WorkPeriodTotalProps): JSX.Element {
  const { t } = useTranslation();
  const text = t('attendance.editor.total', {
    duration: formatDuration(t, getWorkedMs(period)),
    day: formatDay(period.outAt, timeZone),
    time: formatTime(period.outAt, timeZone),
  });
  return <IconText icon={Timer} text={text} />;
}
