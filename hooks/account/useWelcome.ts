import { useEffect, useState } from 'react';
import { parseEmail } from '@/domain/account/credentials';
import { linkEmailEntry } from '@/domain/account/storageEntries';
import {
  EMPTY_FORM,
  validateField,
  STEP_FIELDS,
  type WelcomeField,
  type WelcomeForm,
  type WelcomeStep,
} from '@/domain/account/welcomeForm';
import { toAppError } from '@/domain/errors/toAppError';
import type { Language } from '@/domain/language/languages';
import { loadLazyServices, type LazyServices, getServices } from '../core/services';
import { useAction } from '../core/useAction';
import { useSignInLink } from '../core/useSignInLink';
import { useLanguage } from '../language/useLanguage';
import { goBack } from '../shell/navigation';
import { useSession } from './useSession';
import { resumePendingAction, clearPendingAction } from './requireSignIn';

const NEXT_STEP: Partial<Record<WelcomeStep, WelcomeStep>> = {
  link: 'linkSent',
  reset: 'resetSent',
  resetSent: 'signIn',
};

async function submitStep(
  { account }: LazyServices,
  step: WelcomeStep,
  form: WelcomeForm,
  language: Language,
) {
  const { storage } = getServices();
  const email = parseEmail(form.email) ?? '';
  const createProfile = () =>
    account.createProfile({ displayName: form.name, language, acceptsTerms: true });
  switch (step) {
    case 'signIn':
      return account.signIn(email, form.password);
    case 'signUp':
      await account.signUp(email, form.password);
      // A failure is not fatal: confirmation is optional and can be resent from Account.
      account.sendConfirmation().catch(toAppError);
      return createProfile();
    case 'name':
      return createProfile();
    case 'link':
      await account.sendSignInLink(email);
      return storage.writeCache(linkEmailEntry, email);
    case 'linkSent':
    case 'linkOpened':
      await account.signInWithLink(email, form.link.trim());
      return storage.remove(linkEmailEntry);
    case 'reset':
      return account.sendPasswordReset(email);
  }
}

export function useWelcome() {
  const session = useSession();
  const language = useLanguage();
  const [selectedStep, setStep] = useState<WelcomeStep>('signIn');
  const [form, setForm] = useState(EMPTY_FORM);
  const [shouldShowErrors, setShouldShowErrors] = useState(false);

  const action = useAction(async (services, step: WelcomeStep, values: WelcomeForm) => {
    await submitStep(services, step, values, language);
    setStep(NEXT_STEP[step] ?? step);
    setShouldShowErrors(false);
  });

  const needsProfile = session.status === 'signedOut' && session.needsProfile;
  const step = needsProfile && (selectedStep !== 'signUp' || action.error) ? 'name' : selectedStep;

  useSignInLink(async (link) => {
    const values = {
      ...form,
      link,
      email: (await getServices().storage.read(linkEmailEntry)) ?? '',
    };
    setForm(values);
    setStep('linkOpened');
    if (values.email) await action.run('linkOpened', values);
  });

  useEffect(() => session.user && resumePendingAction(session.user), [session.user]);
  useEffect(() => clearPendingAction, []);

  return {
    step,
    form,
    busy: action.busy,
    error: action.error,
    supportEmail: getServices().config.supportEmail,
    getFieldError: (field: WelcomeField) =>
      shouldShowErrors ? validateField(field, form, step) : null,
    updateForm: (changes: Partial<WelcomeForm>) => setForm((last) => ({ ...last, ...changes })),
    goToStep(next: WelcomeStep) {
      setStep(next);
      setShouldShowErrors(false);
      action.clearError();
    },
    submit() {
      setShouldShowErrors(true);
      if (!STEP_FIELDS[step].some((field) => validateField(field, form, step)))
        void action.run(step, form);
    },
    close() {
      if (needsProfile) loadLazyServices().then(({ account }) => account.signOut(), toAppError);
      goBack();
    },
  };
}

export type WelcomeState = ReturnType<typeof useWelcome>;
