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
/** This far beyond the nearest, a comparable weighs under 1% of it. */
const REACH = 5;
/** The most that a seller weighs, as a part of all the others together. */
const MAX_VOICE = 0.9;

/** The nearest comparables, a list for each seller, the nearest seller first. */
function nearestBySeller<C extends Comparable>(ranked: Ranked<C>[]): Neighbour<C>[][] {
  const sellers = new Map<unknown, Neighbour<C>[]>();
  const nearest = ranked[0]?.distance ?? 0;
  let count = 0;
  for (const candidate of ranked) {
    const beyond = candidate.distance - nearest;
    if (count >= MAX_NEIGHBOURS || (beyond > REACH && sellers.size >= MIN_SELLERS)) break;
    const seller = candidate.comparable.sellerId || candidate;
    const own = sellers.get(seller) ?? [];
    if (own.length === MAX_PER_SELLER) continue;
    sellers.set(seller, [...own, { ...candidate, weight: Math.exp(-Math.min(beyond, REACH)) }]);
    count++;
  }
  return [...sellers.values()];
}

const voiceOf = (own: Neighbour[]): number => own[0]?.weight ?? 0;

/**
 * Weighs the nearest comparables. Each seller has one voice: all of theirs together weigh as
 * much as their nearest would alone, and less than the other sellers' together.
 */
export function weighNearest<C extends Comparable>(ranked: Ranked<C>[]): Evidence<C> {
  const sellers = nearestBySeller(ranked);
  const enoughSellers = sellers.length >= MIN_SELLERS;
  const total = sumOf(sellers, voiceOf);
  const neighbours = sellers.flatMap((own) => {
    const limit = enoughSellers ? MAX_VOICE * (total - voiceOf(own)) : Infinity;
    const scale = Math.min(voiceOf(own), limit) / sumOf(own, ({ weight }) => weight);
    return own.map((neighbour) => ({ ...neighbour, weight: neighbour.weight * scale }));
  });
  return {
    neighbours: neighbours.sort((a, b) => a.distance - b.distance),
    corroborated: enoughSellers && sellers.every((own) => voiceOf(own) <= total / 2),
  };
}
