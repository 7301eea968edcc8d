export const blocks = {
  title: 'Blocked users',
  block: 'Block',
  blockUser: 'Block user',
  unblock: 'Unblock',
  unblockNamed: 'Unblock {{name}}',
  confirmTitle: 'Block {{name}}?',
  confirmBody:
    "Neither of you can send messages, open offers between you are withdrawn, and you won't see their listings. You can unblock in Settings.",
  blocked: '{{name}} is blocked',
  unblocked: '{{name}} is unblocked',
  explanation: "You don't see their listings, and neither side can send messages or offers.",
  emptyTitle: "You haven't blocked anyone",
  emptyBody: 'You can block someone from their listing or from a conversation.',
  errors: { limit: 'You can block up to {{max}} users. Unblock someone first.' },
};
