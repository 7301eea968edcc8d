import { SALE_LIMITS } from '@/domain/sales/limits';
import { after, DAY, HOUR } from '@/domain/time/durations';
import { setEuroRate } from '@/functions/src/pricing/setEuroRate';
import { chance } from '../pictures/chance';
import { addSales } from '../seed/addSales';
import { callAsUser } from '../seed/callAsUser';
import { generateSalesHistory, roundToHundreds } from './generateSalesHistory';
import type { DemoContext } from './types';

const DEMO_ILS_PER_EURO = 3.85;
const UNDISCLOSED_PRICE_INTERVAL = 5;

async function sellListings({ server, dealer, seller, others, listingsToSell }: DemoContext) {
  const accounts = [dealer, seller, ...others];
  for (const [index, listing] of listingsToSell.entries()) {
    const owner = accounts.find(({ id }) => id === listing.sellerId) ?? null;
    const listingAgeMs = server.now().getTime() - listing.createdAt.getTime();
    const maxAgeMs = Math.min(listingAgeMs, SALE_LIMITS.recentlySoldDays * DAY);
    const soldAt = after(server.now(), -HOUR - (maxAgeMs * index) / listingsToSell.length);
    const isPriceDisclosed = (index + 1) % UNDISCLOSED_PRICE_INTERVAL !== 0;
    const finalPriceIls = roundToHundreds(listing.priceIls * chance(listing.id).between(0.93, 1));
    await callAsUser({ ...server, now: () => soldAt }, owner, 'markSold', {
      listingId: listing.id,
      soldPriceIls: isPriceDisclosed ? finalPriceIls : null,
    });
  }
}

export async function seedSales(demo: DemoContext): Promise<void> {
  await addSales(demo.server, generateSalesHistory(demo.server.now()));
  await sellListings(demo);
  await setEuroRate(demo.server, DEMO_ILS_PER_EURO);
}
