import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { type Firestore, setLogLevel } from 'firebase/firestore';
import type { Account } from '@/dev/seed/addUser';
import { generateId } from '@/dev/seed/generateId';
import { clearEmulators } from '@/dev/server/clearEmulators';
import { createLocalServerServices } from '@/dev/server/createLocalServerServices';
import { after } from '@/domain/time/durations';
import { recordIndexUsage } from '@/scripts/indexes/indexUsage';
import { TestBackend } from './TestBackend';
import { type TriggerEvent, TriggerPoller } from './TriggerPoller';

const MAX_ROUNDS = 25;

/** Returns `events` in reverse order, followed by `events` in order. */
export const duplicateAndReverse = (events: TriggerEvent[]) => [...events].reverse().concat(events);

/**
 * A separate emulator project with the real rules. The Functions emulator ignores it, so the test
 * controls the clock and trigger delivery.
 */
export class IsolatedBackend extends TestBackend {
  triggerPoller = new TriggerPoller(this.server);
  private fixedTime: Date | null = null;
  private environment: RulesTestEnvironment | null = null;
  private readonly clients = new Map<string, Firestore>();

  constructor() {
    const dataDir = mkdtempSync(join(tmpdir(), 'mahog-'));
    super({ name: 'test', host: 'localhost', dataDir }, `demo-${generateId().toLowerCase()}`);
    this.server.now = () => this.fixedTime ?? new Date();
  }

  async open(rules = readFileSync('firestore.rules', 'utf8')) {
    setLogLevel('silent');
    this.environment = await initializeTestEnvironment({
      projectId: this.projectId,
      firestore: { rules },
    });
  }

  /** Deletes all data and restores the real clock and the default adapters. */
  async reset() {
    await clearEmulators(this.stackConfig, this.projectId);
    Object.assign(this.server, createLocalServerServices(this.stackConfig));
    this.triggerPoller = new TriggerPoller(this.server);
    this.fixedTime = null;
  }

  async close() {
    await recordIndexUsage(this.projectId);
    await this.environment?.cleanup();
    await this.db.terminate();
    rmSync(this.stackConfig.dataDir, { recursive: true });
  }

  /** Fixes `server.now()` at `time`. Security rules still use the real clock. */
  setTime(time: Date | string) {
    this.fixedTime = new Date(time);
  }

  advanceTime(ms: number) {
    this.fixedTime = after(this.server.now(), ms);
  }

  /** Returns a client Firestore instance authenticated as `user`, subject to the rules. */
  getClient(user: Pick<Account, 'id' | 'role'> | null): Firestore {
    if (!this.environment) throw new Error('Call open() before getClient().');
    const key = `${user?.id} ${user?.role}`;
    const cachedClient = this.clients.get(key);
    if (cachedClient) return cachedClient;
    const context = user
      ? this.environment.authenticatedContext(user.id, { role: user.role })
      : this.environment.unauthenticatedContext();
    // The modular functions accept the compat instance, though their types don't say so.
    const client = context.firestore() as unknown as Firestore;
    this.clients.set(key, client);
    return client;
  }

  /** Delivers pending trigger events, including cascading ones, until none remain. */
  async deliverTriggers(reorderEvents = (events: TriggerEvent[]) => events) {
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const events = await this.triggerPoller.pollEvents();
      if (events.length === 0) return;
      for (const event of reorderEvents(events)) await event.run();
    }
    throw new Error(`Triggers are still firing after ${MAX_ROUNDS} rounds.`);
  }
}
