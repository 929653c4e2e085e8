/** Arranges one site's week as a row of seven days for each member. */
import type { Site, Table } from '../../types/rows';
import type { Shift, ShiftSeries } from '../../types/schedules';
import { groupBy, sortBy } from '../../utils/collections';
import { formatTime, isInRange } from '../../utils/dates';
import { EVERY_WEEKDAY } from '../../utils/repeats';
import { canWorkAt, HORIZON_DAY_COUNT } from '../../utils/schedules';
import {
  addDays,
  getIsoWeekday,
  getLocalDate,
  resolveInstant,
  trimSeconds,
} from '../../utils/wall-clock';

export interface RosterEntry {
  /** The id of the shift, or of its series while the entry is `planned`. */
  id: string;
  /** A `planned` entry lies beyond the occurrences that the server has created. */
  state: 'past' | 'upcoming' | 'needsCover' | 'planned';
  memberId: string;
  date: string;
  startTime: string;
  endTime: string;
}

export interface RosterRow {
  memberId: string;
  memberName: string;
  entries: RosterEntry[];
}

export interface RosterSource {
  site: Site;
  shifts: readonly Shift[];
  seriesList: readonly ShiftSeries[];
  members: Table<'members'>;
}

export function listWeekDates(weekStart: string): string[] {
  return EVERY_WEEKDAY.map(weekday => addDays(weekStart, weekday - 1));
}

function listShiftEntries(
  { site, shifts, members }: RosterSource,
  weekStart: string,
  nowMs: number,
): RosterEntry[] {
  const { timeZone } = site;
  const startMs = Date.parse(resolveInstant(weekStart, '00:00', timeZone));
  const endMs = Date.parse(
    resolveInstant(addDays(weekStart, 7), '00:00', timeZone),
  );
  return shifts
    .filter(
      shift =>
        !shift.deleted &&
        isInRange(Date.parse(shift.startsAt), { startMs, endMs }),
    )
    .map(({ id, memberId, startsAt, endsAt }) => {
      const futureState = canWorkAt(members[memberId], site)
        ? 'upcoming'
        : 'needsCover';
      return {
        id,
        memberId,
        state: Date.parse(endsAt) <= nowMs ? 'past' : futureState,
        date: getLocalDate(startsAt, timeZone),
        startTime: formatTime(startsAt, timeZone),
        endTime: formatTime(endsAt, timeZone),
      };
    });
}

function listPlannedEntries(
  { site, shifts, seriesList, members }: RosterSource,
  weekStart: string,
  nowMs: number,
): RosterEntry[] {
  const horizonDate = addDays(
    getLocalDate(nowMs, site.timeZone),
    HORIZON_DAY_COUNT,
  );
  const dates = listWeekDates(weekStart).filter(date => date > horizonDate);
  return seriesList
    .filter(series => canWorkAt(members[series.memberId], site))
    .flatMap(
      ({ id, memberId, weekdays, startsOn, endsOn, startTime, endTime }) =>
        dates
          .filter(
            date =>
              date >= startsOn &&
              (!endsOn || date <= endsOn) &&
              weekdays.includes(getIsoWeekday(date)),
          )
          .filter(
            date =>
              !shifts.some(
                shift => shift.seriesId === id && shift.occurrenceDate === date,
              ),
          )
          .map(date => ({
            id,
            memberId,
            state: 'planned',
            date,
            startTime: trimSeconds(startTime),
            endTime: trimSeconds(endTime),
          })),
    );
}

export function buildRoster(
  source: RosterSource,
  weekStart: string,
  nowMs: number,
): RosterRow[] {
  const entries = [
    ...listShiftEntries(source, weekStart, nowMs),
    ...listPlannedEntries(source, weekStart, nowMs),
  ];
  const entriesByMember = groupBy(
    sortBy(entries, entry => entry.startTime),
    entry => entry.memberId,
  );
  return [...entriesByMember]
    .map(([memberId, memberEntries]) => ({
      memberId,
      memberName: source.members[memberId]?.name ?? '',
      entries: memberEntries,
    }))
    .sort((a, b) => a.memberName.localeCompare(b.memberName));
}
