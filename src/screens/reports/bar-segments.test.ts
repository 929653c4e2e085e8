import { buildBarSegments } from './bar-segments';

const DAY = {
  date: '2026-12-01',
  approvedCount: 0,
  pendingCount: 0,
  rejectedCount: 0,
};

it('scales a bar to maxCount', () => {
  const day = { ...DAY, approvedCount: 5 };

  const [fullBar] = buildBarSegments(day, 5);
  const [halfBar] = buildBarSegments(day, 10);

  expect(halfBar!.height * 2).toBe(fullBar!.height);
});

it('keeps one rejection among 1,000 submissions visible and inside the chart', () => {
  const day = { ...DAY, approvedCount: 998, pendingCount: 1, rejectedCount: 1 };

  const topSegment = buildBarSegments(day, 1000).at(-1)!;

  expect(topSegment).toMatchObject({ tone: 'danger', height: 2 });
  expect(topSegment.y).toBeGreaterThanOrEqual(0);
});
