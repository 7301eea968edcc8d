import type { Language } from '../language/languages';

export interface AccountCalls {
  createProfile(input: { displayName: string; language: Language; acceptsTerms: true }): void;
  updateProfile(input: { displayName: string; city: string | null }): void;
  recordEmailConfirmed(input: null): void;
}
