import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStackEnvironment, type StackConfig } from '../stack/stackConfig';
import { PROJECT_ID } from '../stack/ports';
import { createLocalServerServices } from './createLocalServerServices';
import { retryClosedTransactions } from './retryClosedTransactions';

/** Creates a `Server` bound to the emulators, for running handlers in-process. */
export function connectServer(stackConfig: StackConfig, projectId = PROJECT_ID) {
  Object.assign(process.env, getStackEnvironment(stackConfig));
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  retryClosedTransactions(db);
  return {
    ...createLocalServerServices(stackConfig),
    db,
    auth: getAuth(app),
    now: () => new Date(),
  };
}
