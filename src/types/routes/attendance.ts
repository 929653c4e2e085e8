export type AttendanceRoutes = {};
