import { randomPhoto } from '@/dev/pictures/randomPhoto';
import { readPushes } from '@/dev/push/createPushSender';
import { addListing } from '@/dev/seed/addListing';
import { addPhoto } from '@/dev/seed/addPhoto';
import { type Account, addUser } from '@/dev/seed/addUser';
import { callAsUser, type Caller } from '@/dev/seed/callAsUser';
import { generateId } from '@/dev/seed/generateId';
import { connectServer } from '@/dev/server/connectServer';
import type { StackConfig } from '@/dev/stack/stackConfig';
import type { CallInput, CallName } from '@/domain/api/calls';
import type { Listing, ListingContent } from '@/domain/listings/types';
import { getCollection, readDocument, readDocuments } from '@/functions/src/core/documents';
import { jobs } from '@/functions/src/registry';
import { SUBMARINER } from './samples';

type UserRef = Pick<Account, 'id'>;

/** Server-side fixture for creating and inspecting data in one emulator project. */
export class TestBackend {
  readonly server;

  constructor(
    readonly stackConfig: StackConfig,
    readonly projectId: string,
  ) {
    this.server = connectServer(stackConfig, projectId);
  }

  get db() {
    return this.server.db;
  }

  createUser(overrides: Partial<Account> = {}) {
    return addUser(this.server, overrides);
  }

  /** Uploads `bytes`, or a unique generated photo, and returns the URL. */
  async uploadPhoto(owner: UserRef, bytes?: Uint8Array) {
    return addPhoto(this.server.media, owner.id, bytes ?? (await randomPhoto(generateId(), 480)));
  }

  /** Builds listing content that passes the safety check. */
  async buildListingContent<Overrides extends Partial<ListingContent>>(
    seller: UserRef,
    overrides?: Overrides,
  ) {
    const photoUrls = overrides?.photoUrls ?? [await this.uploadPhoto(seller)];
    return { ...SUBMARINER, ...overrides, photoUrls };
  }

  /** Creates an active listing with `overrides` applied. */
  async createListing(seller: UserRef, overrides: Partial<Listing> = {}) {
    return addListing(this.server, seller.id, await this.buildListingContent(seller, overrides));
  }

  callFunction<Name extends CallName>(caller: Caller | null, name: Name, input: CallInput<Name>) {
    return callAsUser(this.server, caller, name, input);
  }

  /** Runs the named scheduled jobs, or all of them. */
  async runJobs(...names: string[]) {
    for (const name of names.length > 0 ? names : Object.keys(jobs)) {
      const job = jobs[name];
      if (!job) throw new Error(`There is no job named ${name}.`);
      await job.run(this.server);
    }
  }

  readDocument<T = Record<string, unknown>>(path: string) {
    const { parent, id } = this.db.doc(path);
    return readDocument(getCollection<T>(this.db, parent.path).doc(id));
  }

  readCollection<T = Record<string, unknown>>(path: string) {
    return readDocuments(getCollection<T>(this.db, path));
  }

  readPushes(user: UserRef) {
    return readPushes(this.stackConfig, user.id);
  }
}
