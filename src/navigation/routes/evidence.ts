import { EvidenceDetailScreen } from '../../screens/evidence/EvidenceDetailScreen';
import { MySubmissionsScreen } from '../../screens/evidence/MySubmissionsScreen';
import { SubmissionReviewScreen } from '../../screens/review/SubmissionReviewScreen';
import type { Feature } from './definition';

export const EVIDENCE_FEATURE: Feature = {
  screens: {
    SubmissionReview: {
      component: SubmissionReviewScreen,
      minimumRole: 'supervisor',
    },
    EvidenceDetail: { component: EvidenceDetailScreen },
    MySubmissions: { component: MySubmissionsScreen },
  },
};
