import { buildSubmission, buildTask } from '../../../dev/testing/rows';
import { i18n } from '../../i18n/i18n';
import type { Submission } from '../../types/rows';
import { listFacts } from './submission-facts';

function listLabels(overrides: Partial<Submission>) {
  const submission = buildSubmission(buildTask(), overrides);
  return listFacts(i18n.t, submission).map(fact => fact.label);
}

test('lists each passed check when flags is empty', () => {
  expect(listLabels({ distanceM: 24 })).toEqual([
    'On site, 24 m',
    'On time',
    'Checked in',
  ]);
});

test('lists the flags first, in place of the checks that they fail', () => {
  const labels = listLabels({
    flags: ['outsideFence', 'noCheckIn'],
    distanceM: 640,
  });

  expect(labels).toEqual(['640 m from the site', 'Not checked in', 'On time']);
});

test.each(['mockLocation', 'lowAccuracy', 'noLocation'] as const)(
  'omits "On site" when flags holds %s',
  flag => {
    expect(listLabels({ flags: [flag] }).join()).not.toContain('On site');
  },
);

test('omits "On time" when flags holds wrongClock', () => {
  expect(listLabels({ flags: ['wrongClock'] })).not.toContain('On time');
});

test('lists "Late" when capturedAt is after taskDueAt', () => {
  expect(listLabels({ taskDueAt: '2020-01-01T00:00:00Z' })).toContain('Late');
});
