import type { OperationDefinitions } from './definition';

export const SUBMISSION_OPERATIONS = {
  'submission.create': {
    labelKey: 'sync.actions.submit',
    apply(overlay, { entityId, payload }) {
      const { fix, ...fields } = payload;
      const task = overlay.findRow('tasks', payload.taskId);
      if (!task) {
        return;
      }
      overlay.createRow('submissions', {
        ...fields,
        id: entityId,
        siteId: task.siteId,
        memberId: overlay.memberId,
        taskTitle: task.title,
        taskDueAt: task.dueAt,
        lat: fix?.lat ?? null,
        lng: fix?.lng ?? null,
        accuracyM: fix?.accuracyM ?? null,
        distanceM: null,
        flags: [],
        isComplete: false,
        deleted: false,
        status: 'pending',
        reviewerId: null,
        reviewedAt: null,
        rejectReason: null,
      });
    },
  },
  'submission.update': {
    labelKey: 'sync.actions.review',
    apply(overlay, { entityId, payload, updatedAt }) {
      // A decision that has already reached the server wins.
      if (overlay.findRow('submissions', entityId)?.status === 'pending') {
        overlay.updateRow('submissions', entityId, {
          ...payload,
          reviewerId: overlay.memberId,
          reviewedAt: updatedAt,
        });
      }
    },
  },
  'submission.delete': {
    labelKey: 'sync.actions.withdraw',
    apply(overlay, { entityId }) {
      overlay.updateRow('submissions', entityId, { deleted: true });
    },
  },
} satisfies OperationDefinitions;
