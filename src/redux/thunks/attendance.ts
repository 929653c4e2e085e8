import type {
  LocationFix,
  LocationResult,
} from '../../services/location/location';
import type { OperationInput } from '../../types/queue';
import type { Site } from '../../types/rows';
import { SECOND_MS, toIsoString } from '../../utils/dates';
import { createId } from '../../utils/ids';
import type { Thunk } from '../store';
import { enqueueOperation, releaseItem } from './queue';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

export interface LocationSource {
  /** A fix from just before the tap. It stands if the app stops before `requestFix` answers. */
  recentFix: LocationFix | null;
  requestFix: () => Promise<LocationResult>;
}

export interface PendingFix {
  locationResult: Promise<LocationResult>;
}

/** Saves the tap to disk at once, then holds it in the queue until its fix is known. */
function enqueueWithFix(
  subject: string,
  { recentFix, requestFix }: LocationSource,
  buildInput: (fix: LocationFix | null) => OperationInput,
): Thunk<PendingFix> {
  return async (dispatch, _getState, { services }) => {
    const deadlineMs = Date.now() + FIX_TIMEOUT_MS;
    const itemId = await dispatch(
      enqueueOperation(buildInput(recentFix), {
        subject,
        holdMs: FIX_TIMEOUT_MS,
      }),
    );

    async function attachFix(): Promise<LocationResult> {
      const result = await requestFix();
      const newFix = result.status === 'located' ? result.fix : null;
      // A suspended app can deliver a fix much later, from somewhere else.
      const fix = Date.now() < deadlineMs ? newFix : recentFix;
      await dispatch(releaseItem(itemId, buildInput(fix))).catch(
        services.crashReports.recordError,
      );
      return result;
    }

    return { locationResult: attachFix() };
  };
}

export function checkInAtSite(
  site: Site,
  source: LocationSource,
): Thunk<PendingFix> {
  const entityId = createId();
  const inAt = toIsoString(Date.now());
  return enqueueWithFix(site.name, source, fix => ({
    entity: 'checkIn',
    op: 'create',
    entityId,
    payload: { siteId: site.id, inAt, fix },
  }));
}

export function checkOutOfSite(
  checkInId: string,
  siteName: string,
  source: LocationSource,
): Thunk<PendingFix> {
  const outAt = toIsoString(Date.now());
  return enqueueWithFix(siteName, source, fix => ({
    entity: 'checkIn',
    op: 'update',
    entityId: checkInId,
    payload: { outAt, fix },
  }));
}
