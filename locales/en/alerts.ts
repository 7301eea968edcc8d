export const alerts = {
  emptyTitle: 'No alerts yet',
  emptyBody: 'Save a watch or a search, and price drops and new matches will appear here.',
  unread: 'New',
  retention: 'Alerts are kept for {{days}} days.',
  pushOff: 'Notifications are off, so alerts appear only here.',
  pushUnavailable: "This version of Mahog can't send notifications. Alerts appear only here.",
  enablePush: 'Turn on notifications',
  unknownWatch: 'This watch',
  priceDrop: { title: 'Price drop', body: '{{watch}}: {{change}}' },
  searchMatches: {
    title: 'New for “{{search}}”',
    titleWithoutName: 'New for a saved search',
    single: '{{watch}} matches your search.',
    batch: '{{count}} watches match your search.',
  },
  offer: {
    made: 'New offer',
    countered: 'Counteroffer',
    accepted: 'Offer accepted',
    declined: 'Offer declined',
    cancelled: 'Deal cancelled',
    body: '{{watch}}: {{amount}}',
  },
  listingReviewed: {
    approved: { title: 'Listing approved', body: '{{watch}} passed the safety check.' },
    rejected: {
      title: 'Listing rejected',
      body: "{{watch}} didn't pass the safety check. See what to fix.",
    },
    held: {
      title: 'Listing under review',
      body: '{{watch}} is with a moderator, who will review it within 24 hours.',
    },
  },
  listingRemoved: { title: 'Listing removed', body: '{{watch}} was removed by a moderator.' },
  listingRestored: { title: 'Listing restored', body: '{{watch}} was restored by a moderator.' },
  saleReviewed: {
    held: {
      title: 'Sale price under review',
      body: '{{watch}} sold far from its usual price, so a moderator will check it for the price index.',
    },
    counted: { title: 'Sale counted', body: '{{watch}} now counts in the price index.' },
    voided: { title: 'Sale not counted', body: '{{watch}} was left out of the price index.' },
  },
  withReason: '{{body}} Reason: {{reason}}',
  reportReviewed: {
    title: 'Your report was reviewed',
    dismissed: 'We looked into it and found no breach of our rules. Thank you for telling us.',
    actioned: 'We looked into it and took action. Thank you for telling us.',
  },
  reportDue: { title: 'A report is due soon', body: 'Its 24 hours are almost up. Review it now.' },
  accountRestored: {
    title: 'Account restored',
    body: 'Your suspension was lifted. You can list, chat and make offers again.',
  },
  errors: { pushDenied: "Allow notifications for Mahog in your device's settings first." },
};
