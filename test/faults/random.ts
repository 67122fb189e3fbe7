import fc from 'fast-check';

export type Random = ReturnType<typeof createRandom>;

const samplesPerBatch = 5000;

/** A seeded pseudo-random generator. */
export function createRandom(seed: number) {
  let batchIndex = 0;
  let samples: number[] = [];

  /** Returns an integer in [0, limit). */
  function nextInt(limit: number) {
    if (samples.length === 0) {
      samples = fc.sample(fc.nat(), {
        seed: seed * 1000 + batchIndex++,
        numRuns: samplesPerBatch,
        unbiased: true,
      });
    }
    return (samples.pop() as number) % limit;
  }

  const pickItem = <Item>(items: readonly Item[]) =>
    items[nextInt(items.length)] as Item;

  const pickWeighted = <Key extends string>(weights: Record<Key, number>) =>
    pickItem(
      Object.entries<number>(weights).flatMap(([key, weight]) =>
        Array<Key>(weight).fill(key as Key),
      ),
    );

  return { nextInt, pickItem, pickWeighted };
}
