import { buildCheckIn } from '../../../dev/testing/attendance-rows';
import { SITE } from '../../../dev/testing/rows';
import {
  advanceTime,
  startSyncedPhone,
} from '../../../dev/testing/sync-helpers';
import type { LocationResult } from '../../services/location/location';
import { SECOND_MS, toIsoString } from '../../utils/dates';
import { selectOpenCheckIn, selectOwnCheckIns } from '../selectors/attendance';
import { checkInAtSite, type LocationSource } from './attendance';

const FIX = { lat: SITE.lat, lng: SITE.lng, accuracyM: 10, isMocked: false };

function createSlowSource(delayMs: number): LocationSource {
  return {
    recentFix: null,
    requestFix: () =>
      new Promise<LocationResult>(resolve =>
        setTimeout(() => resolve({ status: 'located', fix: FIX }), delayMs),
      ),
  };
}

test('shows the check-in before its fix arrives, and does not send it yet', async () => {
  const { runtime, server } = await startSyncedPhone();

  await runtime.store.dispatch(
    checkInAtSite(SITE, createSlowSource(8 * SECOND_MS)),
  );
  await advanceTime(SECOND_MS);

  expect(selectOpenCheckIn(runtime.store.getState())).toMatchObject({
    siteId: SITE.id,
  });
  expect(server.appliedOperations).toEqual([]);
});

test('sends the time of the tap with the fix that arrived later', async () => {
  const { runtime, server } = await startSyncedPhone();
  const inAt = toIsoString(Date.now());

  await runtime.store.dispatch(
    checkInAtSite(SITE, createSlowSource(8 * SECOND_MS)),
  );
  await advanceTime(9 * SECOND_MS);

  expect(server.appliedOperations).toMatchObject([
    { operation: { payload: { inAt, fix: FIX } } },
  ]);
});

test('sends no fix when none arrives within 15 s', async () => {
  const { runtime, server } = await startSyncedPhone();

  await runtime.store.dispatch(
    checkInAtSite(SITE, createSlowSource(40 * SECOND_MS)),
  );
  await advanceTime(16 * SECOND_MS);

  expect(server.appliedOperations).toMatchObject([
    { operation: { payload: { fix: null } } },
  ]);
});

test('sends the check-in after the app is killed while it waits for the fix', async () => {
  const { phone, runtime, server } = await startSyncedPhone();
  await runtime.store.dispatch(
    checkInAtSite(SITE, {
      recentFix: FIX,
      requestFix: () => new Promise(() => {}),
    }),
  );
  await runtime.stop();

  await phone.startRuntime();
  await advanceTime(16 * SECOND_MS);

  expect(server.appliedOperations).toMatchObject([
    { operation: { payload: { fix: FIX } } },
  ]);
});

test('closes the open check-in when the member checks in again before a sync', async () => {
  const { runtime } = await startSyncedPhone({
    rows: { checkIns: [buildCheckIn()] },
  });
  const inAt = toIsoString(Date.now());

  await runtime.store.dispatch(
    checkInAtSite(SITE, createSlowSource(SECOND_MS)),
  );

  expect(selectOwnCheckIns(runtime.store.getState())).toMatchObject([
    { outAt: inAt, flags: ['autoClosed'] },
    { inAt, outAt: null },
  ]);
});
