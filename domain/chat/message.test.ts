import { CHAT_LIMITS } from './limits';
import { findMessageError } from './message';

test('a message of the maximum length is valid', () => {
  expect(findMessageError('a'.repeat(CHAT_LIMITS.messageLength))).toBeNull();
});

test('the error for a longer message states the limit and the length', () => {
  const error = findMessageError('a'.repeat(CHAT_LIMITS.messageLength + 1));
  expect(error).toMatchObject({
    code: 'chat.errors.tooLong',
    values: { max: '2,000', length: '2,001' },
  });
});
