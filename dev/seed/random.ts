const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that every run produces the same data. */
export class Random {
  private state = 20_240_517;

  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + Math.floor((this.state / MODULUS) * (max - min + 1));
  }

  nextBoolean(truePercent: number): boolean {
    return this.nextInteger(1, 100) <= truePercent;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, this.nextInteger(0, items.length - 1));
  }
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`items has no element for index ${index}`);
  return item;
}
