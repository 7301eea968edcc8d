import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, DAY, HOUR } from '@/domain/time/durations';
import { SHOTS } from '../pictures/design';
import { photographWatch } from '../pictures/photographWatch';
import { addInspectedListing } from '../seed/addInspectedListing';
import { addPhoto } from '../seed/addPhoto';
import { clearEmulators } from '../server/clearEmulators';
import { getExportDirectory } from '../stack/emulatorCommand';
import type { StackConfig } from '../stack/stackConfig';
import { seedAccounts } from './seedAccounts';
import { seedChats } from './seedChats';
import { seedPromotions } from './seedPromotions';
import { seedReports } from './seedReports';
import { seedSales } from './seedSales';
import { seedSaved } from './seedSaved';
import { seedStock } from './seedStock';
import type { DemoContext } from './types';
import { DEMO_WATCHES } from './watches';

const ACTIVE_LISTING_COUNT = 62;

/** Seeds the demo data, unless a previous run has seeded and exported it. */
export async function seedDemo(
  server: DemoContext['server'],
  stackConfig: StackConfig,
): Promise<void> {
  const markerFile = join(stackConfig.dataDir, 'seeded');
  if (existsSync(markerFile) && existsSync(getExportDirectory(stackConfig))) return;
  console.log('Drawing the demo watches. This happens once.');
  rmSync(markerFile, { force: true });
  await clearEmulators(stackConfig);

  const accounts = await seedAccounts(server);
  const { dealer, seller, others } = accounts;
  const sellers = [dealer, seller, ...others.slice(0, 2), dealer, ...others.slice(2), dealer];
  const allListings = await Promise.all(
    DEMO_WATCHES.map(async ({ design, ...content }, index) => {
      const { id, city } = sellers[index % sellers.length] ?? dealer;
      const photoUrls = await Promise.all(
        SHOTS.map(async (shot) => addPhoto(server.media, id, await photographWatch(design, shot))),
      );
      const age = index < ACTIVE_LISTING_COUNT ? (1 + index * 9) * HOUR : index * DAY;
      return addInspectedListing(server, id, {
        ...content,
        photoUrls,
        city: city ?? 'tel-aviv',
        createdAt: after(server.now(), -age),
      });
    }),
  );

  const demo = {
    server,
    stackConfig,
    ...accounts,
    listings: allListings.slice(0, ACTIVE_LISTING_COUNT),
    listingsToSell: allListings.slice(ACTIVE_LISTING_COUNT),
  };
  for (const seed of [seedStock, seedSales, seedPromotions, seedSaved, seedChats, seedReports])
    await seed(demo);
  writeFileSync(markerFile, '');
}
