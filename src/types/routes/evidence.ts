export type EvidenceRoutes = {};
