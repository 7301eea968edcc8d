import type { Account } from '@/dev/seed/addUser';
import { generateId } from '@/dev/seed/generateId';
import type { ListingCommand } from '@/domain/listings/api';
import { getLatestContent, type OwnedListing } from '@/domain/listings/review';
import type { ListingContent } from '@/domain/listings/types';
import { readListingWithReview } from '@/functions/src/listings/ownedListing';
import type { TestBackend } from './TestBackend';

/** Calls the listing callables as `account`. It does not deliver triggers. */
export class SellerDriver {
  constructor(
    private readonly backend: TestBackend,
    readonly account: Account,
  ) {}

  /** Submits valid content with `overrides` applied, and returns the new listing's id. */
  async submitListing(overrides: Partial<ListingContent> = {}, stockNumber: string | null = null) {
    const id = generateId();
    const content = await this.backend.buildListingContent(this.account, overrides);
    await this.backend.callFunction(this.account, 'submitListing', { id, content, stockNumber });
    return id;
  }

  /** Submits the latest revision of listing `id` with `changes` applied. */
  async editListing(
    id: string,
    changes: Partial<ListingContent>,
    stockNumber: string | null = null,
  ) {
    const content = { ...getLatestContent(await this.readListing(id)), ...changes };
    await this.backend.callFunction(this.account, 'submitListing', { id, content, stockNumber });
  }

  runCommand(id: string, command: ListingCommand) {
    return this.backend.callFunction(this.account, 'runListingCommand', { id, command });
  }

  async readListing(id: string): Promise<OwnedListing> {
    const stored = await readListingWithReview(this.backend.db, id);
    if (!stored) throw new Error(`There is no listing with id ${id}.`);
    return stored;
  }
}
