export type BillingRoutes = {};
