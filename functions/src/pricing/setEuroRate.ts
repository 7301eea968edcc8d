import { EURO_RATE_LIMITS } from '@/domain/pricing/limits';
import type { Server } from '../core/server';
import { getEuroRateRef } from './collections';

/** Stores `ilsPerEuro`, dated now. Throws a `RangeError` if it is implausible. */
export async function setEuroRate({ db, now }: Server, ilsPerEuro: number): Promise<void> {
  const { minIlsPerEuro, maxIlsPerEuro } = EURO_RATE_LIMITS;
  const isInRange = ilsPerEuro >= minIlsPerEuro && ilsPerEuro <= maxIlsPerEuro;
  if (!isInRange) {
    throw new RangeError(
      `ilsPerEuro must be between ${minIlsPerEuro} and ${maxIlsPerEuro}, but was ${ilsPerEuro}.`,
    );
  }
  await getEuroRateRef(db).set({ ilsPerEuro, updatedAt: now() });
}
