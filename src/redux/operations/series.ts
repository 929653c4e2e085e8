/** Only the server creates occurrences. These predict the changes to existing ones. */
import type { Schemas } from '../../types/rows';
import {
  addDays,
  getIsoWeekday,
  getLocalDate,
  resolveInstant,
  resolvePeriod,
} from '../../utils/wall-clock';
import type {
  OperationDefinitions,
  OverlayWriter,
  RowChanges,
} from './definition';

const SERIES_TABLES = { tasks: 'taskSeries', shifts: 'shiftSeries' } as const;
type OccurrenceTable = keyof typeof SERIES_TABLES;

interface RangeOperation {
  entityId: string;
  updatedAt: string;
  payload: Schemas['SeriesRange'] & { weekdays?: number[] | null };
}

function findTimeZone(
  overlay: OverlayWriter,
  name: OccurrenceTable,
  seriesId: string,
): string | undefined {
  const series = overlay.findRow(SERIES_TABLES[name], seriesId);
  return series && overlay.findRow('sites', series.siteId)?.timeZone;
}

/** Changes the occurrence on `fromDate` and the upcoming ones after it. */
function updateOccurrences<TName extends OccurrenceTable>(
  overlay: OverlayWriter,
  name: TName,
  { entityId, updatedAt, payload: { fromDate, weekdays } }: RangeOperation,
  buildChanges: (date: string, timeZone: string) => RowChanges<TName>,
): void {
  const timeZone = findTimeZone(overlay, name, entityId);
  const rows = overlay.listRows<OccurrenceTable>(name, 'seriesId', entityId);
  for (const row of rows) {
    const date = row.occurrenceDate;
    if (!date || !timeZone || ('status' in row && row.status !== 'open')) {
      continue;
    }
    const isUpcoming =
      Date.parse('dueAt' in row ? row.dueAt : row.startsAt) >
      Date.parse(updatedAt);
    if (date === fromDate || (isUpcoming && (!fromDate || date > fromDate))) {
      const isCancelled = !!weekdays && !weekdays.includes(getIsoWeekday(date));
      overlay.updateRow(name, row.id, {
        ...buildChanges(date, timeZone),
        ...(isCancelled && { deleted: true }),
      });
    }
  }
}

function endSeries(
  overlay: OverlayWriter,
  name: OccurrenceTable,
  operation: RangeOperation,
): void {
  const { entityId, payload, updatedAt } = operation;
  const timeZone = findTimeZone(overlay, name, entityId);
  if (timeZone) {
    const endsOn = addDays(
      payload.fromDate ?? getLocalDate(updatedAt, timeZone),
      -1,
    );
    overlay.updateRow(SERIES_TABLES[name], entityId, { endsOn });
    updateOccurrences(overlay, name, operation, () => ({ deleted: true }));
  }
}

function linkFirstOccurrence(
  overlay: OverlayWriter,
  name: OccurrenceTable,
  seriesId: string,
  { firstOccurrenceId, startsOn }: Schemas['NewTaskSeries' | 'NewShiftSeries'],
): void {
  if (firstOccurrenceId) {
    overlay.updateRow(name, firstOccurrenceId, {
      seriesId,
      occurrenceDate: startsOn,
    });
  }
}

export const SERIES_OPERATIONS = {
  'taskSeries.create': {
    labelKey: 'taskEditor.actions.createSeries',
    apply(overlay, { entityId, payload, updatedAt }) {
      overlay.createRow('taskSeries', {
        ...payload,
        id: entityId,
        endsOn: null,
        updatedAt,
      });
      linkFirstOccurrence(overlay, 'tasks', entityId, payload);
    },
  },
  'taskSeries.update': {
    labelKey: 'taskEditor.actions.updateSeries',
    apply(overlay, operation) {
      const { entityId, payload, updatedAt } = operation;
      const {
        title,
        instructions,
        memberId,
        dueTime,
        photosRequired,
        weekdays,
      } = payload;
      const sharedChanges = { title, instructions, photosRequired, updatedAt };
      overlay.updateRow('taskSeries', entityId, {
        ...sharedChanges,
        memberId,
        dueTime,
        weekdays,
      });
      updateOccurrences(overlay, 'tasks', operation, (date, timeZone) => ({
        ...sharedChanges,
        assigneeId: memberId,
        dueAt: dueTime && resolveInstant(date, dueTime, timeZone),
      }));
    },
  },
  'taskSeries.delete': {
    labelKey: 'taskEditor.actions.endSeries',
    apply: (overlay, operation) => endSeries(overlay, 'tasks', operation),
  },
  'shiftSeries.create': {
    labelKey: 'shifts.actions.createSeries',
    apply(overlay, { entityId, payload, updatedAt }) {
      overlay.createRow('shiftSeries', {
        ...payload,
        id: entityId,
        endsOn: null,
        updatedAt,
      });
      linkFirstOccurrence(overlay, 'shifts', entityId, payload);
    },
  },
  'shiftSeries.update': {
    labelKey: 'shifts.actions.updateSeries',
    apply(overlay, operation) {
      const { entityId, payload, updatedAt } = operation;
      const { memberId, times, weekdays } = payload;
      overlay.updateRow('shiftSeries', entityId, {
        ...times,
        memberId,
        weekdays,
        updatedAt,
      });
      updateOccurrences(overlay, 'shifts', operation, (date, timeZone) => ({
        ...(times && resolvePeriod({ ...times, date }, timeZone)),
        memberId,
        updatedAt,
      }));
    },
  },
  'shiftSeries.delete': {
    labelKey: 'shifts.actions.endSeries',
    apply: (overlay, operation) => endSeries(overlay, 'shifts', operation),
  },
} satisfies OperationDefinitions;
