import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, type Figure } from '../../components/cards/FigureRow';
import { QueryNotice } from '../../containers/QueryNotice';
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
      {!query.data && (
        <QueryNotice
          query={query}
          offlineMessage={t('attendance.hours.offline')}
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
