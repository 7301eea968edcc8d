export const sales = {
  title: 'Mark sold',
  askingPrice: 'Asking price {{price}}',
  finalPrice: 'Final price (optional)',
  finalPriceHint:
    'The final price is public and counts in the price index. Leave it empty to keep it to yourself, and the index uses your asking price.',
  agreedAmountHint:
    'This is the amount you agreed on. It will be public and count in the price index.',
  undoNote: 'You can undo this for 24 hours.',
  submit: 'Mark as sold',
  deleteInstead: "Didn't sell it? Delete instead",
  confirmTitle: 'Is {{price}} right?',
  confirmBody: 'That is far from your asking price of {{price}}.',
  confirm: 'Yes, sold for {{price}}',
  changePrice: 'Change the price',
  marked: 'Marked as sold',
  markedHeld: 'Marked as sold. The price will be reviewed before it counts in the index.',
  held: {
    title: 'Price under review',
    body: 'This price is far from other sales of the model. A moderator reviews it within 24 hours, before it counts in the price index.',
  },
  voided: {
    title: 'Not counted in the price index',
    body: 'A moderator left this sale out of the index. The reason is in your alerts.',
  },
  undo: 'Undo sale',
  undoUntil: 'You can undo until {{time}}',
  undone: 'Sale undone',
  errors: {
    priceOutOfRange: 'The final price has to be between {{min}} and {{max}}.',
    undoExpired: 'A sale can only be undone in its first 24 hours.',
    tooMany: 'You can mark up to {{max}} watches sold a day. Try again tomorrow.',
  },
};
