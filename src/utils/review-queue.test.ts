import { buildSite, buildSubmission, buildTask } from '../../dev/testing/rows';
import { buildReviewSections, findNextSubmission } from './review-queue';

const airport = buildSite({ name: 'Airport' });
const zoo = buildSite({ name: 'Zoo' });
const sites = { [airport.id]: airport, [zoo.id]: zoo };
const task = buildTask({ siteId: airport.id });

test('orders the flagged section first, then the sites by name', () => {
  const submissions = [
    buildSubmission(task, { siteId: zoo.id }),
    buildSubmission(task),
    buildSubmission(task, { siteId: zoo.id, flags: ['noCheckIn'] }),
  ];

  const sections = buildReviewSections(submissions, sites);

  expect(sections.map(({ siteId }) => siteId)).toEqual([
    null,
    airport.id,
    zoo.id,
  ]);
});

test('orders a section from its oldest submission', () => {
  const newer = buildSubmission(task, { capturedAt: '2027-01-05T22:00:00Z' });
  const older = buildSubmission(task, { capturedAt: '2027-01-05T21:00:00Z' });

  const [section] = buildReviewSections([newer, older], sites);

  expect(section?.submissions).toEqual([older, newer]);
});

describe('findNextSubmission', () => {
  const first = buildSubmission(task);
  const second = buildSubmission(task);
  const third = buildSubmission(task);

  test('returns the following submission', () => {
    expect(findNextSubmission([first, second, third], second.id)).toBe(third);
  });

  test('wraps around from the last submission', () => {
    expect(findNextSubmission([first, second], second.id)).toBe(first);
  });

  test('returns the first submission when currentId has left the queue', () => {
    expect(findNextSubmission([first, third], second.id)).toBe(first);
  });

  test('returns undefined when currentId is the only submission', () => {
    expect(findNextSubmission([first], first.id)).toBeUndefined();
  });
});
