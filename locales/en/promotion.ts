export const promotion = {
  title: 'Promote',
  packages: 'Choose a package',
  preview: {
    eyebrow: 'Preview',
    position: 'No. {{position}} on Home',
    promoted: 'Promoted on Home',
    currentPosition: 'Up from No. {{position}}',
    note: 'Positions move as other watches are listed and promoted.',
  },
  features: {
    diamond: 'Ahead of Gold, Silver and regular listings',
    gold: 'Ahead of Silver and regular listings',
    silver: 'Ahead of regular listings',
    badge: 'A framed card with the {{tier}} badge',
    position: 'No. {{position}} on Home as of now',
  },
  currentTier: 'Running now',
  alreadyPaid: 'Already paid',
  awaitingPayment: 'Payment pending',
  lowerTier: 'Available when {{tier}} ends',
  terms: {
    title: 'Before you pay',
    order:
      'Promoted watches come first on Home and in searches sorted by relevance. Within a package, newer listings lead.',
    changes:
      "Buying the same package again adds its days. A higher one starts at once and replaces the current one. A lower one can't be bought until the current one ends.",
    clock:
      "Only an Active listing can be promoted. The days keep counting while it is paused, and don't move to another listing if it sells.",
    payment: "You pay once, through your app store. It doesn't renew.",
  },
  effect: {
    start: 'Runs from now until {{date}}, even while paused.',
    extend: 'Extends {{tier}} until {{date}}, even while paused.',
    upgrade:
      "Runs from now until {{date}}, even while paused. The current package's time isn't carried over.",
  },
  buy: 'Buy {{tier}} for {{price}}',
  usePaid: 'Use your paid {{tier}}',
  checkPayment: 'Check the payment',
  paidNotice: "You already paid for {{tier}} and it hasn't started. You won't be charged again.",
  pendingNotice:
    "The store hasn't confirmed your payment for {{tier}} yet. Once it does, the promotion starts the next time you open Mahog.",
  pendingElsewhereNotice:
    'Your payment for {{tier}} on another listing is still pending. You can buy it again once the store has settled that one.',
  grantedTitle: 'Your listing is promoted',
  granted: '{{tier}} runs until {{date}}.',
  seeOnHome: 'See it on Home',
  unusedTitle: 'Your {{tier}} package is waiting',
  unusedBody:
    "It couldn't start on the listing you bought it for. Promote another Active listing with it, at no extra charge.",
  chooseListing: 'Choose another listing',
  myListings: 'My listings',
  notPromotableTitle: "This listing can't be promoted",
  unavailableTitle: 'Promotion is unavailable',
  timeLeft: '{{duration}} left',
  errors: {
    unavailable: "This version of Mahog can't process payments.",
    tooManyChecks:
      'We can check up to {{max}} purchases an hour. Your payment is kept, so try again later.',
    notOwner: 'You can promote only your own listings.',
    notActive: 'Only an Active listing can be promoted.',
    lowerTier: 'This listing already has a higher package.',
    cancelled: "The purchase was cancelled. You weren't charged.",
    paymentFailed:
      "The payment didn't go through, and you weren't charged. Check your payment method and try again.",
    storeUnreachable: "The store can't be reached right now. Please try again.",
    invalidReceipt: "The store didn't confirm this payment. If you were charged, contact support.",
    alreadyUsed: 'That payment has already promoted another of your listings.',
  },
};
