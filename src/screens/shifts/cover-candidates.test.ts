import { buildMember, MANAGER, OWNER } from '../../../dev/testing/rows';
import { buildShift } from '../../../dev/testing/schedule-rows';
import { listCoverCandidates } from './cover-candidates';

const shift = buildShift();

test('lists free members of the site first and busy members last', () => {
  const busy = buildMember();
  const newcomer = buildMember({ siteIds: [] });
  const free = buildMember();

  const candidates = listCoverCandidates(
    shift,
    [busy, newcomer, free],
    MANAGER,
    id => (id === busy.id ? [buildShift()] : []),
  );

  expect(candidates.map(({ member }) => member)).toEqual([
    free,
    newcomer,
    busy,
  ]);
});

test.each([
  [MANAGER.role, 0, MANAGER],
  [OWNER.role, 1, OWNER],
])(
  'offers the %s %i managers of other sites',
  (_role, expectedCount, actor) => {
    const otherManager = buildMember({ role: 'manager', siteIds: [] });

    expect(
      listCoverCandidates(shift, [otherManager], actor, () => []),
    ).toHaveLength(expectedCount);
  },
);
