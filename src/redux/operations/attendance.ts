import type { Schemas, ServerRow } from '../../types/rows';
import {
  canConfirmHours,
  getWorkedMs,
  MAX_CHECK_IN_MS,
  type CheckIn,
  type CheckInFlag,
  type HistoryEntry,
} from '../../utils/attendance';
import { evaluateFence } from '../../utils/distance';
import { isSamePeriod } from '../../utils/typed-hours';
import type { OperationDefinitions, OverlayWriter } from './definition';

const BLANK_FIELDS = {
  outAt: null,
  claimedInAt: null,
  claimedOutAt: null,
  lat: null,
  lng: null,
  accuracyM: null,
  distanceM: null,
  outDistanceM: null,
  flags: [],
  outFlags: [],
  confirmedById: null,
  history: [],
} satisfies Partial<ServerRow<'checkIns'>>;

function addFlags(checkIn: CheckIn, ...flags: CheckInFlag[]): CheckInFlag[] {
  return [...new Set([...checkIn.flags, ...flags])];
}

function clampOutAt(checkIn: CheckIn, outAt: string): string {
  return Date.parse(outAt) < Date.parse(checkIn.inAt) ? checkIn.inAt : outAt;
}

function closeCheckIn(
  overlay: OverlayWriter,
  checkIn: CheckIn,
  time: string,
  ...flags: CheckInFlag[]
): void {
  const outAt = clampOutAt(checkIn, time);
  if (getWorkedMs({ inAt: checkIn.inAt, outAt }) > MAX_CHECK_IN_MS) {
    flags.push('missedCheckOut');
  }
  overlay.updateRow('checkIns', checkIn.id, {
    outAt,
    flags: addFlags(checkIn, ...flags),
  });
}

function changeTimes(
  overlay: OverlayWriter,
  checkIn: CheckIn,
  change: Pick<
    HistoryEntry,
    'kind' | 'changedAt' | 'reason' | 'inAt' | 'outAt'
  >,
  flags: CheckInFlag[],
): void {
  const lastEntry = checkIn.history[checkIn.history.length - 1];
  // The cache already holds this change, or a later one.
  if (
    lastEntry &&
    Date.parse(lastEntry.changedAt) >= Date.parse(change.changedAt)
  ) {
    return;
  }
  const isNew = change.kind === 'manualEntry';
  const entry = {
    ...change,
    authorId: overlay.memberId,
    previousInAt: isNew ? null : checkIn.inAt,
    previousOutAt: isNew ? null : checkIn.outAt,
  };
  overlay.updateRow('checkIns', checkIn.id, {
    inAt: change.inAt,
    outAt: change.outAt,
    flags: addFlags(checkIn, ...flags),
    history: [...checkIn.history, entry],
  });
}

function applyManagerChange(
  overlay: OverlayWriter,
  checkIn: CheckIn,
  change: Schemas['Correction'] & Pick<HistoryEntry, 'kind' | 'changedAt'>,
  flags: CheckInFlag[],
): void {
  const manager = overlay.findRow('members', overlay.memberId);
  if (manager && canConfirmHours(manager, checkIn.memberId)) {
    changeTimes(overlay, checkIn, change, flags);
    overlay.updateRow('checkIns', checkIn.id, {
      confirmedById: overlay.memberId,
    });
  } else {
    changeTimes(overlay, checkIn, change, [...flags, 'selfCorrected']);
  }
}

export const ATTENDANCE_OPERATIONS = {
  'checkIn.create': {
    labelKey: 'attendance.actions.checkIn',
    apply(overlay, { entityId, payload: { siteId, inAt, fix } }) {
      const { memberId } = overlay;
      const site = overlay.findRow('sites', siteId);
      if (!overlay.findRow('checkIns', entityId)) {
        overlay
          .listRows('checkIns', 'memberId', memberId)
          .filter(other => !other.outAt)
          .forEach(other => closeCheckIn(overlay, other, inAt, 'autoClosed'));
      }
      overlay.createRow('checkIns', {
        ...BLANK_FIELDS,
        ...(fix && { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM }),
        ...(site && evaluateFence(fix, site)),
        id: entityId,
        memberId,
        siteId,
        inAt,
        claimedInAt: inAt,
      });
    },
  },
  'checkIn.update': {
    labelKey: 'attendance.actions.checkOut',
    apply(overlay, { entityId, payload: { outAt, fix } }) {
      const checkIn = overlay.findRow('checkIns', entityId);
      if (!checkIn || checkIn.outAt) {
        return;
      }
      const site = overlay.findRow('sites', checkIn.siteId);
      const fence = site && evaluateFence(fix, site);
      closeCheckIn(overlay, checkIn, outAt);
      overlay.updateRow('checkIns', entityId, {
        claimedOutAt: outAt,
        outDistanceM: fence?.distanceM,
        outFlags: fence?.flags,
      });
    },
  },
  'checkOutEstimate.update': {
    labelKey: 'attendance.actions.estimate',
    apply(overlay, { entityId, payload, updatedAt }) {
      const checkIn = overlay.findRow('checkIns', entityId);
      if (checkIn) {
        const times = {
          inAt: checkIn.inAt,
          outAt: clampOutAt(checkIn, payload.outAt),
        };
        const change = {
          ...times,
          kind: 'estimate',
          changedAt: updatedAt,
          reason: null,
        } as const;
        changeTimes(overlay, checkIn, change, ['missedCheckOut']);
      }
    },
  },
  'checkInCorrection.update': {
    labelKey: 'attendance.actions.correction',
    apply(overlay, { entityId, payload, updatedAt }) {
      const checkIn = overlay.findRow('checkIns', entityId);
      if (checkIn) {
        const isUnchanged = isSamePeriod(payload, checkIn);
        const kind = isUnchanged ? 'confirmation' : 'correction';
        const flags: CheckInFlag[] = isUnchanged ? [] : ['corrected'];
        applyManagerChange(
          overlay,
          checkIn,
          { ...payload, kind, changedAt: updatedAt },
          flags,
        );
      }
    },
  },
  'manualEntry.create': {
    labelKey: 'attendance.actions.manualEntry',
    apply(
      overlay,
      { entityId, payload: { memberId, siteId, ...correction }, updatedAt },
    ) {
      if (overlay.findRow('checkIns', entityId)) {
        return;
      }
      const checkIn = {
        ...BLANK_FIELDS,
        id: entityId,
        memberId,
        siteId,
        inAt: correction.inAt,
      };
      overlay.createRow('checkIns', checkIn);
      const change = {
        ...correction,
        kind: 'manualEntry',
        changedAt: updatedAt,
      } as const;
      applyManagerChange(overlay, checkIn, change, ['manualEntry']);
    },
  },
} satisfies OperationDefinitions;
