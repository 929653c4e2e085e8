export type EvidenceRoutes = {
  SubmissionReview: { submissionId: string };
  EvidenceDetail: { taskId: string; submissionId: string };
  MySubmissions: undefined;
};
