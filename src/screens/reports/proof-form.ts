import type { TFunction } from 'i18next';
import { z } from 'zod';
import { DAY_MS, moment } from '../../utils/dates';
import type { DateRange } from '../../utils/evidence-filter';
import { formatLocalDate } from '../../utils/wall-clock';

const MAX_DAY_COUNT = 31;
const DATE_FORMAT = 'YYYY-MM-DD';

export interface ProofValues extends DateRange {
  siteId: string;
}

function countDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

export function buildProofSchema(
  t: TFunction,
): z.ZodType<ProofValues, ProofValues> {
  return z
    .object({
      siteId: z.string().min(1, t('reports.proof.siteRequired')),
      startDate: z.string(),
      endDate: z.string(),
    })
    .refine(dates => countDays(dates) >= 1, {
      path: ['endDate'],
      error: t('reports.proof.endBeforeStart'),
    })
    .refine(dates => countDays(dates) <= MAX_DAY_COUNT, {
      path: ['endDate'],
      error: t('reports.proof.rangeTooLong', { limit: MAX_DAY_COUNT }),
    });
}

/** The whole of `month`, which defaults to the current one, but no day after `today`. */
export function getDefaultDates(
  today: string,
  month = today.slice(0, 7),
): DateRange {
  const startDate = `${month}-01`;
  const lastDate = moment.utc(startDate).endOf('month').format(DATE_FORMAT);
  return { startDate, endDate: lastDate < today ? lastDate : today };
}

export function formatPeriod(
  t: TFunction,
  { startDate, endDate }: DateRange,
): string {
  const end = formatLocalDate(endDate, 'D MMM YYYY');
  return startDate === endDate
    ? end
    : t('reports.proof.period', {
        start: formatLocalDate(startDate, 'D MMM'),
        end,
      });
}
