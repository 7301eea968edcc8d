import { initializeApp } from 'firebase/app';
import {
  Bytes,
  connectFirestoreEmulator,
  doc,
  type Firestore,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';
import { PORTS } from '@/dev/stack/ports';
import { withDates } from '@/domain/storage/withDates';
import { DATA_INVENTORY } from '@/functions/src/privacy/dataInventory';
import { IsolatedBackend } from '../../support/IsolatedBackend';
import { ACTORS } from './actors';
import { buildRequests } from './buildRequests';
import { type AccessRequest, type Documents, mergeDocuments } from './requests';
import { seedAccessData } from './seedAccessData';

export const COLLECTION_NAMES = [...new Set(DATA_INVENTORY.map(({ collection }) => collection))];

/** The Lite SDK has no cache and no write queue, so requests are independent and concurrent. */
function connectClient(projectId: string, actorName: string): Firestore {
  const { user } = ACTORS[actorName];
  const db = getFirestore(initializeApp({ projectId }, `${projectId} ${actorName}`));
  const options = user ? { mockUserToken: { sub: user.id, role: user.role } } : {};
  connectFirestoreEmulator(db, '127.0.0.1', PORTS.test.firestore, options);
  return db;
}

function commitDocuments(batch, getRef: (path: string) => unknown, documents: Documents) {
  for (const [path, fields] of Object.entries(documents)) {
    if (fields) batch.set(getRef(path), fields, { merge: true });
    else batch.delete(getRef(path));
  }
  return batch.commit();
}

const convertBuffers = (fields: object) =>
  Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [
      field,
      Buffer.isBuffer(value) ? Bytes.fromUint8Array(value) : value,
    ]),
  );

/** Seeds a backend once, and sends requests to it as one actor at a time. */
export class AccessFixture {
  readonly backend = new IsolatedBackend();
  private readonly clients = new Map<string, Firestore>();
  private seededDocuments: Documents = {};
  private actorName = 'owner';

  async open() {
    setLogLevel('silent');
    await this.backend.open();
    await seedAccessData(this.backend);
    this.seededDocuments = await this.readAllDocuments();
    for (const name of Object.keys(ACTORS))
      this.clients.set(name, connectClient(this.backend.projectId, name));
  }

  async selectActor(actorName: string) {
    const paths = Object.keys({ ...ACTORS[this.actorName].state, ...ACTORS[actorName].state });
    this.actorName = actorName;
    await this.restoreDocuments(paths);
  }

  /** Returns the requests for the seeded document that matches `pattern`, keyed by operation. */
  getRequests(pattern: string): Record<string, AccessRequest> {
    const expression = new RegExp(`^${pattern.replace('*', '[^/]+')}$`);
    const path = Object.keys(this.seededDocuments).find((candidate) => expression.test(candidate));
    if (!path) throw new Error(`seedAccessData wrote no document that matches ${pattern}.`);
    const requesterId = ACTORS[this.actorName].user?.id ?? 'owner';
    return buildRequests(path, convertBuffers(this.seededDocuments[path]), requesterId);
  }

  /** Sends `request` as the selected actor, and then restores the documents that it changed. */
  async isAllowed({ preconditions = {}, writes = {}, read }: AccessRequest): Promise<boolean> {
    const { db } = this.backend;
    const client = this.clients.get(this.actorName);
    const changedPaths = Object.keys(preconditions);
    if (changedPaths.length > 0)
      await commitDocuments(db.batch(), (path) => db.doc(path), preconditions);
    try {
      if (read) await read(client);
      else await commitDocuments(writeBatch(client), (path) => doc(client, path), writes);
      changedPaths.push(...Object.keys(writes));
      return true;
    } catch (error) {
      if (error.code === 'permission-denied') return false;
      throw error;
    } finally {
      await this.restoreDocuments(changedPaths);
    }
  }

  async restoreAllDocuments() {
    const documents = { ...this.seededDocuments, ...(await this.readAllDocuments()) };
    await this.restoreDocuments(Object.keys(documents));
  }

  /** Resets `paths` to the seeded data with the selected actor's state applied. */
  private async restoreDocuments(paths: string[]) {
    if (paths.length === 0) return;
    const { db } = this.backend;
    const documents = mergeDocuments(this.seededDocuments, ACTORS[this.actorName].state);
    const batch = db.batch();
    for (const path of new Set(paths)) {
      if (documents[path]) batch.set(db.doc(path), documents[path]);
      else batch.delete(db.doc(path));
    }
    await batch.commit();
  }

  private async readAllDocuments(): Promise<Documents> {
    const { db } = this.backend;
    const groups = await Promise.all(
      COLLECTION_NAMES.map((name) => db.collectionGroup(name).get()),
    );
    const snapshots = groups.flatMap(({ docs }) => docs);
    return Object.fromEntries(
      snapshots.map((snapshot) => [snapshot.ref.path, withDates(snapshot.data())]),
    );
  }
}
