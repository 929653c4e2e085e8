import { expect, test } from '@playwright/test';
import { runSimulation } from './simulation/simulate';

const OPERATION_COUNT = 300;

test.slow();

for (const seed of ['1', '2', '3']) {
  test(`simulation with seed ${seed} loses nothing and converges`, async () => {
    const { violations, photoCount } = await runSimulation({
      seed,
      operationCount: OPERATION_COUNT,
    });

    expect(violations).toEqual([]);
    expect(photoCount).toBeGreaterThan(0);
  });
}

test('simulation fails when idempotency is switched off', async () => {
  const { violations } = await runSimulation({
    seed: '1',
    operationCount: OPERATION_COUNT,
    isIdempotent: false,
  });

  expect(violations).toContainEqual(expect.stringContaining('id_conflict'));
});
