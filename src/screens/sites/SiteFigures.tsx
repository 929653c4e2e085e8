import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, type Figure } from '../../components/cards/FigureRow';
import type { Tone } from '../../themes/theme';
import type { SiteStatus } from '../../utils/site-status';

export interface SiteFiguresProps {
  statuses: readonly SiteStatus[];
}

export function SiteFigures({ statuses }: SiteFiguresProps): JSX.Element {
  const { t } = useTranslation();

  function buildFigure(
    label: string,
    getCount: (status: SiteStatus) => number,
    tone?: Tone,
  ): Figure {
    const value = statuses.reduce(
      (total, status) => total + getCount(status),
      0,
    );
    return { label, value, tone: value > 0 ? tone : undefined };
  }

  return (
    <FigureRow
      figures={[
        buildFigure(
          t('sites.figures.onSite'),
          status => status.onSiteCount,
          'success',
        ),
        buildFigure(
          t('sites.figures.absent'),
          status => status.absences.length,
          'danger',
        ),
        buildFigure(
          t('sites.figures.flagged'),
          status => status.flaggedCheckIns.length,
          'warning',
        ),
        buildFigure(t('sites.figures.overdue'), status => status.overdueCount),
      ]}
    />
  );
}
