import type { OperationDefinitions } from './definition';

export const ANNOUNCEMENT_OPERATIONS = {
  'announcement.create': {
    labelKey: 'announcements.actions.send',
    apply(overlay, { entityId, payload, updatedAt }) {
      overlay.createRow('announcements', {
        ...payload,
        id: entityId,
        authorId: overlay.memberId,
        sentAt: updatedAt,
      });
    },
  },
  'announcement.update': {
    labelKey: 'announcements.actions.markRead',
    apply(overlay, { id, entityId }) {
      overlay.createRow('announcementReads', { id, announcementId: entityId });
    },
  },
} satisfies OperationDefinitions;
