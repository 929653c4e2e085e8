import type { RequestOf } from '../../services/api/api-types';

export type ExportQuery = RequestOf<'get', '/reports/export'>['query'];

export type ReportRoutes = {
  /** `month` is `YYYY-MM` and presets the dates. */
  ClientProof: { siteId?: string; month?: string };
  PdfPreview: { query: ExportQuery };
};
