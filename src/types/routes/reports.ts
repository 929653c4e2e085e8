export type ReportRoutes = {};
