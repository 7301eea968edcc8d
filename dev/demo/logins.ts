export const PASSWORD = 'tourbillon';

export const LOGINS = {
  buyer: { email: 'buyer@mahog.test', description: 'saved watches, chats and offers' },
  seller: { email: 'seller@mahog.test', description: 'a private seller' },
  dealer: { email: 'dealer@mahog.test', description: 'a shop with stock' },
  moderator: { email: 'moderator@mahog.test', description: 'the moderation queue' },
};
