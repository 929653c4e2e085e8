import { ClientProofScreen } from '../../screens/reports/ClientProofScreen';
import { PdfPreviewScreen } from '../../screens/reports/PdfPreviewScreen';
import type { Feature } from './definition';

export const REPORTS_FEATURE: Feature = {
  screens: {
    ClientProof: { component: ClientProofScreen, minimumRole: 'manager' },
    PdfPreview: { component: PdfPreviewScreen, minimumRole: 'manager' },
  },
};
