import { createHash } from 'node:crypto';

/** The same `seed` gives the same sequence of choices. */
export function createRandom(seed: string) {
  let counter = 0;

  function getFraction() {
    counter += 1;
    return (
      createHash('sha256')
        .update(`${seed}/${counter}`)
        .digest()
        .readUInt32BE() /
      2 ** 32
    );
  }

  return {
    getFraction,
    isChosen: (probability: number) => getFraction() < probability,
    pick: <TItem>(items: readonly TItem[]): TItem | undefined =>
      items[Math.floor(getFraction() * items.length)],
  };
}

export type Random = ReturnType<typeof createRandom>;
