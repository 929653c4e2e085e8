import type { OperationDefinitions } from './definition';

export const TASK_OPERATIONS = {
  'task.create': {
    labelKey: 'sync.actions.createTask',
    apply(overlay, { entityId, payload, updatedAt }) {
      overlay.createRow('tasks', {
        ...payload,
        id: entityId,
        status: 'open',
        seriesId: null,
        occurrenceDate: null,
        deleted: false,
        updatedAt,
      });
    },
  },
  'task.update': {
    labelKey: 'sync.actions.updateTask',
    apply(overlay, { entityId, payload, updatedAt }) {
      overlay.updateRow('tasks', entityId, { ...payload, updatedAt });
    },
  },
  'task.delete': {
    labelKey: 'sync.actions.deleteTask',
    apply(overlay, { entityId }) {
      overlay.updateRow('tasks', entityId, { deleted: true });
    },
  },
} satisfies OperationDefinitions;
