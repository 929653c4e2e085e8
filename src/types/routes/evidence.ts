export type EvidenceRoutes = {
  SubmissionReview: { submissionId: string };
  EvidenceDetail: { taskId: string };
  MySubmissions: undefined;
};
