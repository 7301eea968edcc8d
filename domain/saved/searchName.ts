import { AppError } from '../errors/AppError';
import { cleanLine } from '../language/cleanText';
import { SAVED_LIMITS } from './limits';

const MAX_LENGTH = SAVED_LIMITS.searchNameLength;

/** Returns the name to store. Throws an `AppError` if `input` is blank or too long. */
export function parseSearchName(input: string): string {
  const name = cleanLine(input);
  if (name === '') throw new AppError('saved.errors.nameEmpty');
  if (name.length > MAX_LENGTH)
    throw new AppError('saved.errors.nameTooLong', { max: MAX_LENGTH, length: name.length });
  return name;
}

/** Joins the `labels` that fit within the length limit. */
export function suggestSearchName(labels: string[]): string {
  let name = '';
  for (const label of labels.map(cleanLine)) {
    const extendedName = name === '' ? label : `${name}, ${label}`;
    if (extendedName.length <= MAX_LENGTH) name = extendedName;
  }
  return name;
}

export const isSearchNameError = ({ code }: AppError): boolean =>
  code === 'saved.errors.nameEmpty' || code === 'saved.errors.nameTooLong';
