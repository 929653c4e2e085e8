export type ScheduleRoutes = {
  /** With neither `taskId` nor `seriesId`, the other parameters prefill a new task. */
  TaskEditor: {
    taskId?: string;
    seriesId?: string;
    siteId?: string;
    /** The start of the day on which it is due. */
    dueAtMs?: number;
    isRepeating?: boolean;
  };
  TaskSeriesList: { siteId: string };
  /** With neither `shiftId` nor `seriesId`, the other parameters prefill a new shift. */
  ShiftEditor: {
    shiftId?: string;
    seriesId?: string;
    siteId?: string;
    memberId?: string;
    date?: string;
  };
};
