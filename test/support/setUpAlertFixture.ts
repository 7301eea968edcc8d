import { beforeEach } from '@jest/globals';
import type { Account } from '@/dev/seed/addUser';
import type { ListingCommand } from '@/domain/listings/api';
import type { Listing, ListingContent } from '@/domain/listings/types';
import { SECOND } from '@/domain/time/durations';
import { duplicateAndReverse, type IsolatedBackend } from './IsolatedBackend';
import { SellerDriver } from './SellerDriver';
import type { TriggerEvent } from './TriggerPoller';

type ReorderEvents = (events: TriggerEvent[]) => TriggerEvent[];

export const DELIVERY_MODES: [string, ReorderEvents][] = [
  ['in order', (events) => events],
  ['duplicated and reordered', duplicateAndReverse],
];

/** Creates a buyer and a seller before each test. Each seller action also delivers its triggers. */
export function setUpAlertFixture(backend: IsolatedBackend, reorderEvents?: ReorderEvents) {
  const users = {} as { buyer: Account; seller: Account };

  beforeEach(async () => {
    backend.setTime('2027-03-01T10:00:00Z');
    [users.buyer, users.seller] = await Promise.all([backend.createUser(), backend.createUser()]);
  });

  /** Runs `action` at a time of its own, so that the order of actions is unambiguous. */
  async function runAndDeliver<T>(action: () => Promise<T>): Promise<T> {
    backend.advanceTime(SECOND);
    const result = await action();
    await backend.deliverTriggers(reorderEvents);
    backend.advanceTime(SECOND);
    return result;
  }

  const createSellerDriver = () => new SellerDriver(backend, users.seller);
  const submitEdit = ({ id }: Listing, changes: Partial<ListingContent>) =>
    createSellerDriver().editListing(id, changes);

  return {
    users,
    runAndDeliver,
    submitEdit,
    publishListing: (overrides: Partial<Listing> = {}) =>
      runAndDeliver(() => backend.createListing(users.seller, overrides)),
    editListing: (listing: Listing, changes: Partial<ListingContent>) =>
      runAndDeliver(() => submitEdit(listing, changes)),
    runCommand: ({ id }: Listing, command: ListingCommand) =>
      runAndDeliver(() => createSellerDriver().runCommand(id, command)),
  };
}
