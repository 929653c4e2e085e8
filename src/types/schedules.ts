import type { TableRow } from './rows';

export type Shift = TableRow<'shifts'>;
export type TaskSeries = TableRow<'taskSeries'>;
export type ShiftSeries = TableRow<'shiftSeries'>;
export type Series = TaskSeries | ShiftSeries;
