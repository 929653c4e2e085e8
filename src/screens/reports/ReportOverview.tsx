import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../components/cards/FigureRow';
import { ApprovalCard } from './ApprovalCard';
import { DailyChart } from './DailyChart';
import {
  formatNumber,
  formatPercent,
  type ReportSummary,
} from './report-figures';

export interface ReportOverviewProps {
  summary: ReportSummary;
}

export function ReportOverview({
  summary: { totals, days },
}: ReportOverviewProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <ApprovalCard totals={totals} />
      <FigureRow
        figures={[
          {
            label: t('reports.figures.hours'),
            value: formatNumber(t, totals.hours),
          },
          {
            label: t('reports.figures.completed'),
            value: formatPercent(t, totals.completionPercent),
          },
          {
            label: t('reports.figures.late'),
            value: formatNumber(t, totals.lateCount),
          },
        ]}
      />
      <DailyChart days={days} />
    </>
  );
}
