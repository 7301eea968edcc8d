/** Linking configuration. Deep links open above `Tabs`, so Back returns to Home. */
export const PATHS = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Search: 'search', Inbox: 'inbox', Account: 'account' } },
    // On native, Firebase sign-in links open the alias.
    Welcome: { path: 'welcome', alias: ['__/auth/links'] as string[] },
    Listing: 'listing/:id',
    Sell: 'sell',
    EditListing: 'listing/:id/edit',
    MyListings: 'my-listings',
    Promote: 'listing/:id/promote',
    Seller: 'seller/:id',
    Saved: 'saved',
    Alerts: 'alerts',
    Conversation: 'inbox/:id',
    PriceIndex: 'prices',
    Model: 'prices/:modelKey',
    RecentlySold: 'sold',
    Settings: 'settings',
    BlockedUsers: 'settings/blocked',
    DeleteAccount: 'delete-account',
    Terms: 'terms',
    Privacy: 'privacy',
    Moderation: 'moderation',
    ModerationCase: 'moderation/:id',
    NotFound: '*',
  },
} as const;
