import {
  buildCheckIn,
  buildCurrentShift,
  buildShiftAlert,
  getTimeAgo,
} from '../../dev/testing/attendance-rows';
import { buildSite, SITE } from '../../dev/testing/rows';
import { buildSiteStatus, sortWorstFirst, type SiteRows } from './site-status';

function buildStatus(rows: Partial<SiteRows>, site = SITE) {
  return buildSiteStatus(
    site,
    { checkIns: [], shifts: [], alerts: [], tasks: [], ...rows },
    Date.now(),
  );
}

test('lists a started shift without a check-in as an absence, with its alert', () => {
  const shift = buildCurrentShift();
  const alert = buildShiftAlert(shift);

  expect(buildStatus({ shifts: [shift], alerts: [alert] }).absences).toEqual([
    { shift, alert },
  ]);
});

test('lists no absence once the member has checked in', () => {
  expect(
    buildStatus({ shifts: [buildCurrentShift()], checkIns: [buildCheckIn()] })
      .absences,
  ).toEqual([]);
});

test('does not count a check-in forgotten yesterday as presence', () => {
  const status = buildStatus({
    shifts: [buildCurrentShift()],
    checkIns: [buildCheckIn({ inAt: getTimeAgo(25) })],
  });

  expect(status).toMatchObject({ condition: 'absent', onSiteCount: 0 });
});

test('A7: counts a mocked fix as flagged and not as on site', () => {
  const status = buildStatus({
    checkIns: [buildCheckIn({ flags: ['mockLocation'] })],
  });

  expect(status).toMatchObject({ condition: 'flagged', onSiteCount: 0 });
});

test('sorts sites worst first', () => {
  const statuses = [
    buildStatus({}, buildSite({ archived: true })),
    buildStatus({}),
    buildStatus({ checkIns: [buildCheckIn()] }),
    buildStatus({ checkIns: [buildCheckIn({ flags: ['outsideFence'] })] }),
    buildStatus({ shifts: [buildCurrentShift()] }),
  ];

  const conditions = sortWorstFirst(statuses).map(status => status.condition);

  expect(conditions).toEqual([
    'absent',
    'flagged',
    'staffed',
    'idle',
    'archived',
  ]);
});
