import type { OperationDefinitions, OverlayWriter } from './definition';

function setAssignment(
  overlay: OverlayWriter,
  memberId: string,
  siteId: string,
  isAssigned: boolean,
): void {
  const otherSiteIds =
    overlay.findRow('members', memberId)?.siteIds.filter(id => id !== siteId) ??
    [];
  overlay.updateRow('members', memberId, {
    siteIds: isAssigned ? [...otherSiteIds, siteId] : otherSiteIds,
  });
}

export const SITE_OPERATIONS = {
  'site.create': {
    labelKey: 'sync.actions.createSite',
    apply(overlay, { entityId, payload, updatedAt }) {
      const { memberIds = [], ...fields } = payload;
      overlay.createRow('sites', {
        ...fields,
        id: entityId,
        archived: false,
        updatedAt,
      });
      const isManager =
        overlay.findRow('members', overlay.memberId)?.role === 'manager';
      for (const memberId of isManager
        ? [...memberIds, overlay.memberId]
        : memberIds) {
        setAssignment(overlay, memberId, entityId, true);
      }
    },
  },
  'site.update': {
    labelKey: 'sync.actions.updateSite',
    apply(overlay, { entityId, payload, updatedAt }) {
      const { addedMemberIds = [], removedMemberIds = [], ...fields } = payload;
      overlay.updateRow('sites', entityId, { ...fields, updatedAt });
      addedMemberIds.forEach(memberId =>
        setAssignment(overlay, memberId, entityId, true),
      );
      removedMemberIds.forEach(memberId =>
        setAssignment(overlay, memberId, entityId, false),
      );
    },
  },
} satisfies OperationDefinitions;
