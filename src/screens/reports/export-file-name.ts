import type { ExportQuery } from '../../types/routes/reports';
import { normalizeText } from '../../utils/text';

const MAX_SITE_NAME_LENGTH = 40;

const FILE_TYPES = {
  summary_csv: { prefix: 'report', extension: 'csv', mimeType: 'text/csv' },
  timesheet_csv: {
    prefix: 'timesheet',
    extension: 'csv',
    mimeType: 'text/csv',
  },
  summary_pdf: {
    prefix: 'report',
    extension: 'pdf',
    mimeType: 'application/pdf',
  },
  evidence_pdf: {
    prefix: 'evidence',
    extension: 'pdf',
    mimeType: 'application/pdf',
  },
} satisfies Record<ExportQuery['kind'], object>;

export function getExportMimeType(query: ExportQuery): string {
  return FILE_TYPES[query.kind].mimeType;
}

/** The name is ASCII, because react-native-pdf percent-decodes a local path. */
export function buildExportFileName(query: ExportQuery, siteName = ''): string {
  const { prefix, extension } = FILE_TYPES[query.kind];
  const siteWords = normalizeText(
    siteName.slice(0, MAX_SITE_NAME_LENGTH),
  ).split(/[^a-z0-9]+/);
  const parts = [
    prefix,
    ...siteWords,
    query.month,
    query.startDate,
    query.endDate,
  ];
  return `${parts.filter(Boolean).join('-')}.${extension}`;
}
