import { parseConversationId } from './conversation';

test('a conversation id consists of a listing id and a buyer id', () => {
  expect(parseConversationId('listing1_buyer1')).toEqual({
    listingId: 'listing1',
    buyerId: 'buyer1',
  });
});

test.each(['', 'listing1', 'a_b_c', 'a_b/messages/c', '_b'])(
  '"%s" is not a conversation id',
  (id) => {
    expect(parseConversationId(id)).toBeNull();
  },
);
