export type ScheduleRoutes = {
  TaskEditor: { taskId?: string; siteId?: string; dueAtMs?: number };
};
