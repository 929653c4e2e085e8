import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, type Figure } from '../../components/cards/FigureRow';
import { Notice } from '../../components/indicators/Notice';
import { isUnconfirmed, sumWorkedMs } from '../../utils/attendance';
import { formatDecimalHours } from '../../utils/durations';
import type { PeriodCheckIns } from './usePeriodCheckIns';

export interface HoursSummaryProps extends PeriodCheckIns {
  countFigure: Figure;
}

export function HoursSummary({
  checkIns,
  query,
  countFigure,
}: HoursSummaryProps): JSX.Element | null {
  const { t } = useTranslation();
  if (checkIns.length === 0) {
    return null;
  }
  const unconfirmedMs = sumWorkedMs(checkIns.filter(isUnconfirmed));
  return (
    <>
      {query.errorMessage && !query.data && (
        <Notice
          tone="warning"
          message={t(
            query.isOffline
              ? 'attendance.hours.offline'
              : 'attendance.hours.failed',
          )}
          actionLabel={t('common.retry')}
          onPress={query.refetch}
        />
      )}
      <FigureRow
        figures={[
          {
            label: t('attendance.figures.hours'),
            value: formatDecimalHours(t, sumWorkedMs(checkIns)),
            tone: 'success',
          },
          countFigure,
          {
            label: t('attendance.figures.unconfirmed'),
            value: formatDecimalHours(t, unconfirmedMs),
            tone: unconfirmedMs > 0 ? 'danger' : undefined,
          },
        ]}
      />
    </>
  );
}
