import { cleanLine } from '../language/cleanText';

export const PASSWORD_LENGTH = { min: 8, max: 128 };
const EMAIL_LENGTH = 254;

/** Normalizes whitespace, case and direction marks in `text`. Returns null if invalid. */
export function parseEmail(text: string): string | null {
  const email = cleanLine(text).toLowerCase();
  return email.length <= EMAIL_LENGTH && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)
    ? email
    : null;
}

export const isAcceptablePassword = ({ length }: string): boolean =>
  length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max;
