import { useState } from 'react';
import { useServices } from '../../hooks/contexts';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { selectMemberId } from '../../redux/selectors/identity';
import { getMemberPaths } from '../../services/files/member-paths';
import type { SharedFile } from '../../services/share/share';
import type { ExportQuery } from '../../types/routes/reports';
import { CodedError, toCodedError } from '../../utils/errors';
import { buildExportFileName, getExportMimeType } from './export-file-name';

export interface ExportDownload {
  /** From 0 to 1. It stays 0 while the server builds the file. */
  fraction: number;
  downloadExport: (query: ExportQuery) => Promise<SharedFile>;
}

export function useExportDownload(
  siteId: ExportQuery['siteId'],
): ExportDownload {
  const { api, files } = useServices();
  const memberId = useStoreSelector(selectMemberId);
  const siteName = useRow('sites', siteId)?.name;
  const [fraction, setFraction] = useState(0);

  async function downloadExport(query: ExportQuery): Promise<SharedFile> {
    const path = `${getMemberPaths(memberId).downloads}/exports/${buildExportFileName(query, siteName)}`;
    setFraction(0);
    try {
      await api.downloadFile(
        '/reports/export',
        { query },
        { store: files.cache, path, onProgress: setFraction },
      );
    } catch (error) {
      // A download yields only a status. With a validated range, 422 has one cause.
      const hasTooManyPhotos =
        query.kind === 'evidence_pdf' && toCodedError(error).httpStatus === 422;
      throw hasTooManyPhotos
        ? new CodedError('too_many_photos', String(error))
        : error;
    }
    return {
      uri: await files.cache.getUri(path),
      mimeType: getExportMimeType(query),
    };
  }

  return { fraction, downloadExport };
}
