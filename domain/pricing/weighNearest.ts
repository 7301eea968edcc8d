import type { Comparable } from './estimate';
import type { Ranked } from './rankCandidates';
import { sumOf } from './weighted';

export interface Neighbour<C extends Comparable = Comparable> extends Ranked<C> {
  weight: number;
}

interface Evidence<C extends Comparable> {
  /** Nearest first. */
  neighbours: Neighbour<C>[];
  /** False when sellers are few, or when only one has anything much like the watch. */
  corroborated: boolean;
}

const MIN_SELLERS = 3;
const MAX_PER_SELLER = 3;
const MAX_NEIGHBOURS = 25;
/** Comparables this far beyond the nearest are used only to reach `MIN_SELLERS`. */
const MAX_EXTRA_DISTANCE = 8;
/** Added to every weight. Below 1 / `MAX_NEIGHBOURS`, so its sum never outweighs the nearest. */
const BASE_WEIGHT = 0.035;
/** The most that a seller weighs, as a part of all the others together. */
const MAX_SELLER_RATIO = 0.9;

/** The nearest comparables, a list for each seller, the nearest seller first. */
function nearestBySeller<C extends Comparable>(ranked: Ranked<C>[]): Neighbour<C>[][] {
  const sellers = new Map<unknown, Neighbour<C>[]>();
  const nearest = ranked[0]?.distance ?? 0;
  let count = 0;
  for (const candidate of ranked) {
    const beyond = candidate.distance - nearest;
    if (count >= MAX_NEIGHBOURS || (beyond > MAX_EXTRA_DISTANCE && sellers.size >= MIN_SELLERS))
      break;
    const seller = candidate.comparable.sellerId || candidate;
    const own = sellers.get(seller) ?? [];
    if (own.length === MAX_PER_SELLER) continue;
    sellers.set(seller, [...own, { ...candidate, weight: BASE_WEIGHT + Math.exp(-beyond) }]);
    count++;
  }
  return [...sellers.values()];
}

const sumWeights = (neighbours: Neighbour[]): number => sumOf(neighbours, ({ weight }) => weight);

const getMaxWeight = (neighbours: Neighbour[]): number =>
  Math.max(...neighbours.map(({ weight }) => weight));

/** Scales the weights of `neighbours` so that their sum is `totalWeight`. */
function scaleWeights<C extends Comparable>(neighbours: Neighbour<C>[], totalWeight: number) {
  const scale = totalWeight / sumWeights(neighbours);
  return neighbours.map((neighbour) => ({ ...neighbour, weight: neighbour.weight * scale }));
}

/** Prices of one reference are correlated, so n equal weights sum to √n times one of them. */
function discountRepeatedReferences<C extends Comparable>(sellers: Neighbour<C>[][]) {
  const neighbours = sellers.flat();
  function discountNeighbour(neighbour: Neighbour<C>): Neighbour<C> {
    if (!neighbour.code) return neighbour;
    const sameReference = neighbours.filter(({ code }) => code === neighbour.code);
    const effectiveCount = sumWeights(sameReference) / getMaxWeight(sameReference);
    return { ...neighbour, weight: neighbour.weight / Math.sqrt(effectiveCount) };
  }
  return sellers.map((seller) => seller.map(discountNeighbour));
}

function capSellerWeights<C extends Comparable>(sellers: Neighbour<C>[][]) {
  const totalWeight = sumOf(sellers, sumWeights);
  return sellers.map((seller) => {
    const sellerWeight = sumWeights(seller);
    const maxWeight = MAX_SELLER_RATIO * (totalWeight - sellerWeight);
    return scaleWeights(seller, Math.min(sellerWeight, maxWeight));
  });
}

/**
 * Weighs the nearest comparables. One seller's comparables together weigh no more than the
 * nearest of them would alone, and less than the other sellers' together.
 */
export function weighNearest<C extends Comparable>(ranked: Ranked<C>[]): Evidence<C> {
  const sellers = nearestBySeller(ranked).map((seller) =>
    scaleWeights(seller, getMaxWeight(seller)),
  );
  const totalWeight = sumOf(sellers, sumWeights);
  const hasEnoughSellers = sellers.length >= MIN_SELLERS;
  const hasDominantSeller = sellers.some((seller) => sumWeights(seller) > totalWeight / 2);

  const discounted = discountRepeatedReferences(sellers);
  const capped = hasEnoughSellers ? capSellerWeights(discounted) : discounted;
  return {
    neighbours: capped.flat().sort((a, b) => a.distance - b.distance),
    corroborated: hasEnoughSellers && !hasDominantSeller,
  };
}
