import { AppError } from '../errors/AppError';
import { cleanParagraphs } from '../language/cleanText';
import { MAX_DECISION_REASON_LENGTH, MAX_REPORT_TEXT_LENGTH } from './limits';

/** Counts the code points of `text` as it will be stored. */
export const countCharacters = (text: string): number => [...cleanParagraphs(text)].length;

function findLengthError(text: string, max: number): AppError | null {
  const length = countCharacters(text);
  return length > max ? new AppError('moderation.errors.textTooLong', { max, length }) : null;
}

export const findReportTextError = (text: string): AppError | null =>
  findLengthError(text, MAX_REPORT_TEXT_LENGTH);

export const findDecisionReasonError = (reason: string): AppError | null =>
  countCharacters(reason) === 0
    ? new AppError('moderation.errors.decisionReasonMissing')
    : findLengthError(reason, MAX_DECISION_REASON_LENGTH);
