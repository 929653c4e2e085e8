import { isTaskOfShift } from '../../utils/schedules';
import type { OperationDefinitions } from './definition';
import { SERIES_OPERATIONS } from './series';

export const SCHEDULE_OPERATIONS = {
  ...SERIES_OPERATIONS,
  'shift.create': {
    labelKey: 'shifts.actions.create',
    apply(overlay, { entityId, payload, updatedAt }) {
      overlay.createRow('shifts', {
        ...payload,
        id: entityId,
        seriesId: null,
        occurrenceDate: null,
        deleted: false,
        updatedAt,
      });
    },
  },
  'shift.update': {
    labelKey: 'shifts.actions.update',
    apply(overlay, { entityId, payload, updatedAt }) {
      overlay.updateRow('shifts', entityId, {
        ...payload.period,
        memberId: payload.memberId,
        updatedAt,
      });
    },
  },
  'shift.delete': {
    labelKey: 'shifts.actions.delete',
    apply(overlay, { entityId }) {
      overlay.updateRow('shifts', entityId, { deleted: true });
    },
  },
  'shiftCover.update': {
    labelKey: 'shifts.actions.cover',
    apply(overlay, { entityId, payload: { memberId }, updatedAt }) {
      const shift = overlay.findRow('shifts', entityId);
      const member = overlay.findRow('members', memberId);
      if (!shift || !member) {
        return;
      }
      for (const task of overlay.listRows('tasks', 'siteId', shift.siteId)) {
        if (isTaskOfShift(task, shift)) {
          overlay.updateRow('tasks', task.id, {
            assigneeId: memberId,
            updatedAt,
          });
        }
      }
      overlay.updateRow('shifts', entityId, { memberId, updatedAt });
      overlay.updateRow('members', memberId, {
        siteIds: [...new Set([...member.siteIds, shift.siteId])],
      });
    },
  },
} satisfies OperationDefinitions;
