export interface Weighted {
  value: number;
  weight: number;
}

/** A log price this far from the middle keeps a quarter of its weight. */
const TOLERANCE = 0.45;
const ROUNDS = 10;

export const sumOf = <Item>(items: readonly Item[], amount: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + amount(item), 0);

function medianOf(items: readonly Weighted[]): number {
  let remaining = sumOf(items, ({ weight }) => weight) / 2;
  for (const { value, weight } of [...items].sort((a, b) => a.value - b.value)) {
    remaining -= weight;
    if (remaining <= 0) return value;
  }
  return NaN;
}

/** A weighted mean of log prices that starts at their median and all but ignores outliers. */
export function middleOf(items: readonly Weighted[]): number {
  let middle = medianOf(items);
  const pull = ({ value, weight }: Weighted) =>
    weight / (1 + ((value - middle) / TOLERANCE) ** 2) ** 2;
  for (let round = 0; round < ROUNDS; round++) {
    middle = sumOf(items, (item) => pull(item) * item.value) / sumOf(items, pull);
  }
  return middle;
}
