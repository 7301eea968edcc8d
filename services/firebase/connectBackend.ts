import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type { CallInput, CallName, CallResult } from '@/domain/api/calls';
import { AppError } from '@/domain/errors/AppError';
import type { Adapters, AppConfig } from '../types';
import { getAuthPersistence } from './authPersistence';
import { rethrowFirebaseError } from './mapFirebaseError';

export function connectBackend(config: AppConfig, adapters: Adapters) {
  if (!config.firebase.apiKey) throw new AppError('common.errors.notConfigured');
  const app = initializeApp(config.firebase);
  const auth = initializeAuth(app, { persistence: getAuthPersistence() });
  const db = getFirestore(app);
  const functions = getFunctions(app, config.functionsUrl);
  if (config.emulators) {
    const { host, authPort, firestorePort } = config.emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(db, host, firestorePort);
  }

  async function callFunction<Name extends CallName>(name: Name, input: CallInput<Name>) {
    const callable = httpsCallable<CallInput<Name>, CallResult<Name>>(functions, `call-${name}`);
    return (await callable(input).catch(rethrowFirebaseError)).data;
  }

  return { config, adapters, auth, db, callFunction };
}

export type Backend = ReturnType<typeof connectBackend>;
