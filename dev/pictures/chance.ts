import { createHash } from 'node:crypto';

/** Choices that are the same for the same seed. */
export function chance(seed: string) {
  let draws = 0;
  const next = () =>
    createHash('sha256').update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    between: (least: number, most: number) => least + next() * (most - least),
    oneOf: <const T>(options: readonly T[]) => options[Math.floor(next() * options.length)] as T,
  };
}
