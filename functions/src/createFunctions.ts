import { initializeApp } from 'firebase-admin/app';
import { type DecodedIdToken, getAuth } from 'firebase-admin/auth';
import { type DocumentSnapshot, getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import type { Expression } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '@/domain/api/calls';
import { AppError } from '@/domain/errors/AppError';
import { withDates } from '@/domain/storage/withDates';
import { ISRAEL_TIME_ZONE } from '@/domain/time/israel';
import type { Identity } from './core/area';
import { runCallable } from './core/runCallable';
import type { Server, ServerServices } from './core/server';
import { callables, jobs, pages, triggers } from './registry';

const MAX_INSTANCES = 10;
const BACKGROUND_TIMEOUT_SECONDS = 540;

const toIdentity = (token: DecodedIdToken): Identity => ({
  id: token.uid,
  email: token.email ?? null,
  emailConfirmed: token.email_verified === true,
  roleClaim: token.role,
  signedInAt: new Date(token.auth_time * 1000),
});

const toDocument = (snapshot?: DocumentSnapshot) =>
  snapshot?.exists ? withDates({ ...snapshot.data(), id: snapshot.id }) : null;

function rethrowAsHttpsError(error: unknown): never {
  if (!(error instanceof AppError)) throw error;
  const status =
    error.code === 'common.errors.signedOut' ? 'unauthenticated' : 'failed-precondition';
  throw new HttpsError(status, error.code, { code: error.code, values: error.values });
}

const mapValues = <From, To>(byName: Record<string, From>, transform: (from: From) => To) =>
  Object.fromEntries(Object.entries(byName).map(([name, from]) => [name, transform(from)]));

/** Creates all Cloud Functions, bound to the adapters in `services`. */
export function createFunctions(
  services: ServerServices,
  scheduleRegion: string | Expression<string> = FUNCTIONS_REGION,
) {
  setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCES, memory: '512MiB' });
  const app = initializeApp();
  const server: Server = {
    ...services,
    db: getFirestore(app),
    auth: getAuth(app),
    now: () => new Date(),
  };
  const background = { memory: '1GiB', timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS } as const;

  return {
    call: mapValues(callables, (callable) =>
      onCall(({ auth, data }) =>
        runCallable(server, callable, auth ? toIdentity(auth.token) : null, data).catch(
          rethrowAsHttpsError,
        ),
      ),
    ),
    on: mapValues(triggers, ({ document, when, run }) =>
      onDocumentWritten(
        { document, retry: true, concurrency: 8, ...background },
        async ({ data, params }) => {
          if (when(toDocument(data?.before), toDocument(data?.after))) await run(server, params);
        },
      ),
    ),
    job: mapValues(jobs, ({ schedule, run }) =>
      onSchedule(
        { schedule, timeZone: ISRAEL_TIME_ZONE, region: scheduleRegion, ...background },
        async () => void (await run(server)),
      ),
    ),
    page: mapValues(pages, (page) =>
      onRequest({ cors: true }, (request, response) => page(server, request, response)),
    ),
  };
}
