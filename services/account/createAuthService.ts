import Constants from 'expo-constants';
import {
  createUserWithEmailAndPassword,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';
import { AppError } from '@/domain/errors/AppError';
import type { Language } from '@/domain/language/languages';
import type { Backend } from '../firebase/connectBackend';
import { rethrowFirebaseError } from '../firebase/mapFirebaseError';

export interface AuthUser {
  id: string;
  email: string;
}

export const createAuthService = ({ auth, config }: Backend) => ({
  watchSignIn: (listener: (authUser: AuthUser | null) => void) =>
    onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email ?? '' })),

  setMailLanguage(language: Language) {
    auth.languageCode = language;
  },

  async signIn(email: string, password: string) {
    await signInWithEmailAndPassword(auth, email, password).catch(rethrowFirebaseError);
  },

  async signUp(email: string, password: string) {
    await createUserWithEmailAndPassword(auth, email, password).catch(rethrowFirebaseError);
  },

  async sendConfirmation() {
    if (!auth.currentUser) throw new AppError('common.errors.signedOut');
    await sendEmailVerification(auth.currentUser, { url: `${config.webUrl}/account` }).catch(
      rethrowFirebaseError,
    );
  },

  sendPasswordReset: (email: string) =>
    sendPasswordResetEmail(auth, email, { url: `${config.webUrl}/welcome` }).catch(
      // Ignored to avoid revealing whether `email` is registered.
      (error) => (error.code === 'auth/user-not-found' ? undefined : rethrowFirebaseError(error)),
    ),

  /** The link opens `path`, whose screen calls `signInWithLink`. */
  sendSignInLink(email: string, path = '/welcome') {
    const bundleId = Constants.expoConfig?.ios?.bundleIdentifier;
    const packageName = Constants.expoConfig?.android?.package;
    return sendSignInLinkToEmail(auth, email, {
      url: config.webUrl + path,
      handleCodeInApp: true,
      ...(bundleId && { iOS: { bundleId } }),
      ...(packageName && { android: { packageName } }),
    }).catch(rethrowFirebaseError);
  },

  isSignInLink: (link: string) => isSignInWithEmailLink(auth, link),

  async signInWithLink(email: string, link: string) {
    if (!isSignInWithEmailLink(auth, link)) throw new AppError('account.errors.notALink');
    await signInWithEmailLink(auth, email, link).catch((error) =>
      rethrowFirebaseError(
        error.code === 'auth/invalid-email' ? new AppError('account.errors.otherEmail') : error,
      ),
    );
  },

  signOut: () => signOut(auth),
});
