import { useState } from 'react';
import { parseEmail } from '@/domain/account/credentials';
import { linkEmailEntry } from '@/domain/account/storageEntries';
import {
  EMPTY_FORM,
  STEP_FIELDS,
  validateField,
  type WelcomeField,
  type WelcomeForm,
} from '@/domain/account/welcomeForm';
import { AppError } from '@/domain/errors/AppError';
import { DELETE_ACCOUNT_PATH } from '@/domain/privacy/deletionLink';
import { useCurrentUser } from '../account/useSession';
import { getServices } from '../core/services';
import { useAction } from '../core/useAction';
import { useSignInLink } from '../core/useSignInLink';

export interface VerifiedAccount {
  id: string;
  email: string;
}

export type IdentityStep = 'signIn' | 'link' | 'linkSent' | 'linkOpened';

/** The new sign-in that precedes a deletion. `step` is null until the user starts it. */
export function useIdentityCheck(onVerified: (account: VerifiedAccount) => void) {
  const currentEmail = useCurrentUser()?.email ?? null;
  const [step, setStep] = useState<IdentityStep | null>(null);
  const [input, setInput] = useState(EMPTY_FORM);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const form = { ...input, email: currentEmail ?? input.email };

  function showStep(nextStep: IdentityStep) {
    setStep(nextStep);
    setIsSubmitted(false);
  }

  const action = useAction(
    async ({ account, privacy }, submittedStep: IdentityStep, values: WelcomeForm) => {
      const { storage } = getServices();
      const email = parseEmail(values.email) ?? '';
      if (submittedStep === 'link') {
        await account.sendSignInLink(email, DELETE_ACCOUNT_PATH);
        await storage.writeCache(linkEmailEntry, email);
        showStep('linkSent');
        return;
      }
      if (submittedStep === 'signIn') await account.signIn(email, values.password);
      else await account.signInWithLink(email, values.link.trim());
      const id = privacy.getAuthUserId();
      if (!id) throw new AppError('common.errors.signedOut');
      await storage.remove(linkEmailEntry);
      setInput({ ...EMPTY_FORM, email });
      showStep('signIn');
      onVerified({ id, email });
    },
  );

  useSignInLink(async (link) => {
    const email = (await getServices().storage.read(linkEmailEntry)) ?? '';
    const values = { ...EMPTY_FORM, link, email };
    setInput(values);
    showStep('linkOpened');
    if (email) await action.run('linkOpened', values);
  });

  return {
    step,
    form,
    currentEmail,
    busy: action.busy,
    error: action.error,
    getFieldError: (field: WelcomeField) =>
      step && isSubmitted ? validateField(field, form, step) : null,
    updateForm: (changes: Partial<WelcomeForm>) => setInput((last) => ({ ...last, ...changes })),
    goToStep(nextStep: IdentityStep) {
      showStep(nextStep);
      action.clearError();
    },
    submit() {
      setIsSubmitted(true);
      if (step && !STEP_FIELDS[step].some((field) => validateField(field, form, step)))
        void action.run(step, form);
    },
  };
}

export type IdentityCheck = ReturnType<typeof useIdentityCheck>;
