import { AppError } from '../errors/AppError';
import { isAcceptablePassword, parseEmail, PASSWORD_LENGTH } from './credentials';
import { checkDisplayName, DISPLAY_NAME_LENGTH } from './displayName';

export const EMPTY_FORM = { name: '', email: '', password: '', link: '', terms: false };

export type WelcomeForm = typeof EMPTY_FORM;
export type WelcomeField = keyof WelcomeForm;

export type WelcomeStep =
  'signIn' | 'signUp' | 'link' | 'linkSent' | 'linkOpened' | 'reset' | 'resetSent' | 'name';

export const STEP_FIELDS: Record<WelcomeStep, WelcomeField[]> = {
  signIn: ['email', 'password'],
  signUp: ['name', 'email', 'password', 'terms'],
  link: ['email'],
  linkSent: ['link'],
  linkOpened: ['email'],
  reset: ['email'],
  resetSent: [],
  name: ['name', 'terms'],
};

export function validateDisplayName(name: string): AppError | null {
  const checked = checkDisplayName(name);
  return checked.ok
    ? null
    : new AppError(`account.errors.name.${checked.reason}`, DISPLAY_NAME_LENGTH);
}

export function validateField(
  field: WelcomeField,
  form: WelcomeForm,
  step: WelcomeStep,
): AppError | null {
  switch (field) {
    case 'name':
      return validateDisplayName(form.name);
    case 'email':
      return parseEmail(form.email) ? null : new AppError('account.errors.email');
    case 'password':
      if (step === 'signIn')
        return form.password ? null : new AppError('account.errors.noPassword');
      return isAcceptablePassword(form.password)
        ? null
        : new AppError('account.errors.passwordLength', PASSWORD_LENGTH);
    case 'link':
      return form.link.trim() ? null : new AppError('account.errors.notALink');
    case 'terms':
      return form.terms ? null : new AppError('account.errors.terms');
  }
}
