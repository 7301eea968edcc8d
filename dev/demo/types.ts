import type { Listing } from '@/domain/listings/types';
import type { Server } from '@/functions/src/core/server';
import type { Account } from '../seed/addUser';
import type { StackConfig } from '../stack/stackConfig';

/** Input of each area's demo seed function. */
export interface DemoContext {
  server: Required<Server>;
  stackConfig: StackConfig;
  buyer: Account;
  seller: Account;
  dealer: Account;
  moderator: Account;
  /** Additional accounts that are not listed in `LOGINS`. */
  others: Account[];
  /** Listings that remain active. */
  listings: Listing[];
  /** Older active listings that `seedSales` marks sold. */
  listingsToSell: Listing[];
}
