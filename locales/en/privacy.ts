export const privacy = {
  deleteAccount: 'Delete account',
  intro: {
    title: 'Before you delete your account',
    lead: 'Nothing is deleted until you sign in and confirm.',
  },
  removed: {
    title: 'What is removed',
    account: 'Your sign-in, profile, email and notification token.',
    listings:
      'Your listings and photos, and the drafts on this device. Paid promotions end with them.',
    saved: 'Your saved watches, saved searches, alerts and blocks.',
    offers: 'Your open offers are withdrawn, and deals on unsold watches are cancelled.',
  },
  kept: {
    title: 'What is kept',
    messages:
      'Messages and offers you sent stay in the other person\'s chat under "Deleted user", until they delete their account too.',
    sales:
      'Your sales stay in the price index, and promotions in our records, with nothing that identifies you.',
    ids: "Other people's alerts and the moderation log may hold an internal code, never your name.",
    evidence:
      'A report keeps its copy of what was reported, which can include your name, photos and messages, until {{evidenceDays}} days after it is resolved.',
  },
  verify: {
    title: "Confirm it's you",
    signIn: { lead: 'Sign in to the account that you want to delete.', submit: 'Continue' },
    link: {
      lead: "We'll email a link that brings you back here. The link itself deletes nothing.",
      submit: 'Send link',
    },
    linkSent: {
      lead: 'We sent a link to {{email}}. Open it, or paste it here.',
      submit: 'Continue',
    },
    linkOpened: { lead: 'Confirm the address that this link was sent to.', submit: 'Continue' },
    toLink: 'No password? Email me a link',
    toNewLink: 'Send a new link',
    toPassword: 'Use my password',
    support:
      "Can't sign in, or is the account suspended? Write to {{email}} from the account's address and we'll delete it for you.",
  },
  confirm: {
    title: 'Delete this account?',
    lead: "Deletion starts at once and can't be undone.",
    acknowledge: "I understand that this can't be undone",
    submit: 'Delete my account',
    cancel: 'Keep my account',
    dialogTitle: 'Delete for good?',
    dialogBody:
      '{{email}} and its listings will be deleted now. Nobody can restore them, including us.',
    dialogSubmit: 'Delete for good',
  },
  deleted: {
    title: 'Your account has been deleted',
    body: "You're signed out. Your listings and data are being erased, which usually takes a few minutes. There's nothing more to do.",
  },
  questions: 'Questions?',
  terms: {
    title: 'The rules of the marketplace',
    lead: 'By creating an account or using Mahog, you agree to these terms.',
    role: {
      title: 'What Mahog does',
      body: "Mahog lets people in Israel list watches, chat and agree on a price. It doesn't authenticate or inspect watches, hold money or arrange delivery. Every deal is between the buyer and the seller, so check the watch and its papers before you pay.",
    },
    account: {
      title: 'Your account',
      body: "You're responsible for what is done from your account. Don't pose as another person or as Mahog. A confirmed email shows only that the address works. You can delete your account at any time in Settings.",
    },
    listings: {
      title: 'Listings',
      body: 'List only genuine watches that you have the right to sell, with your own photos and a true description. You keep the rights to what you post and allow Mahog to show it. Listings and edits are checked automatically for contact details, offensive words and copied photos, and may be rejected or held for a moderator.',
    },
    offers: {
      title: 'Offers',
      body: 'An offer expires after {{offerHours}} hours. Accepting it marks the deal as agreed, but moves no money, and either side can cancel.',
    },
    promotion: {
      title: 'Paid promotion',
      body: "Promotion is bought through the app store, whose refund rules apply. It raises a listing for the days shown before payment. The days keep running while the listing is paused, and a sale isn't guaranteed.",
    },
    prices: {
      title: 'Price index',
      body: 'The index and the price ranges are based on prices that sellers report or ask. They are a guide, not an appraisal. When you mark a watch sold, report the real price.',
    },
    moderation: {
      title: 'Reports and moderation',
      body: "Fakes, stolen watches, fraud and abuse aren't tolerated. You can report a listing or a user, and block anyone. We aim to review each report within {{reviewHours}} hours. Moderators can remove a listing or suspend an account, and always give a reason. To appeal, write to support.",
    },
  },
  policy: {
    title: 'Your data on Mahog',
    lead: "Mahog keeps what it needs to run the marketplace. It has no third-party ads or tracking, and doesn't sell your data.",
    stored: {
      title: 'What we store',
      body: 'Your email, display name, city, language, notification settings and token. Also what you create: listings, photos, sales, messages, offers, saved watches and searches, blocks, reports and promotion receipts. We never see your payment details.',
    },
    visibility: {
      title: 'Who sees what',
      body: 'Anyone can see your display name, city, join date, whether your email is confirmed, and your active and sold listings with their prices. Your email is never shown. Sellers see how many people saved a watch, but not who. A chat is shown only to its two sides; if one of them reports it, moderators get a copy of its last {{evidenceMessageCount}} messages.',
    },
    photos: {
      title: 'Photos and location',
      body: "Location tags are removed from photos on your device, before upload. Mahog never asks for your device's location. We keep a fingerprint of each listing photo to detect copies.",
    },
    providers: {
      title: 'Where it is kept',
      body: "Sign-in and data are handled by Google's Firebase, which may process them outside Israel. Notifications and purchases pass through your phone's platform. Drafts and recent searches stay on your device. Signing out clears your chats and alerts from it.",
    },
    retention: {
      title: 'For how long',
      body: 'Alerts are erased after {{alertDays}} days. The copy kept with a report is erased {{evidenceDays}} days after the report is resolved. The rest stays until you delete it or your account.',
    },
    choices: {
      title: 'Your choices',
      body: 'In Settings you can correct your name and city, turn notifications off, download your data and delete your account. This is what deletion does:',
    },
  },
  errors: {
    signInAgain: 'For your security, sign in again to delete the account.',
    tooManyExports: 'You can download your data {{max}} times a day. Try again tomorrow.',
    notAcknowledged: 'Tick the box to continue.',
  },
};
