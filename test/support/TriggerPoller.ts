import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getCollectionGroup } from '@/functions/src/core/documents';
import type { Server } from '@/functions/src/core/server';
import { triggers } from '@/functions/src/registry';

export interface TriggerEvent {
  trigger: string;
  path: string;
  run(): Promise<unknown>;
}

const matchPathParams = (pattern: string, path: string) =>
  new RegExp(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path)?.groups;

/** Derives Firestore trigger events by diffing snapshots. The caller delivers them. */
export class TriggerPoller {
  private previousSnapshots = new Map<string, QueryDocumentSnapshot<unknown>>();

  constructor(private readonly server: Server) {}

  /** Returns the events for all writes since the previous call. */
  async pollEvents(): Promise<TriggerEvent[]> {
    const collectionNames = new Set(
      Object.values(triggers).flatMap(({ document }) => document.split('/').slice(-2, -1)),
    );
    const groups = await Promise.all(
      [...collectionNames].map((name) => getCollectionGroup(this.server.db, name).get()),
    );
    const before = this.previousSnapshots;
    const after = new Map(
      groups.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc] as const)),
    );
    this.previousSnapshots = after;

    return [...new Set([...before.keys(), ...after.keys()])].flatMap((path) => {
      const [previous, current] = [before.get(path), after.get(path)];
      if (previous && current?.updateTime.isEqual(previous.updateTime)) return [];
      return Object.entries(triggers).flatMap(([trigger, { document, when, run }]) => {
        const params = matchPathParams(document, path);
        if (!params || !when(previous?.data() ?? null, current?.data() ?? null)) return [];
        return [{ trigger, path, run: () => run(this.server, params) }];
      });
    });
  }
}
