import { createBillingLedger } from '@/dev/billing/createBillingLedger';
import type { CallName } from '@/domain/api/calls';
import type { IsolatedBackend } from '../../support/IsolatedBackend';
import { DECISION_REASON } from '../../support/moderation';
import { SUBMARINER } from '../../support/samples';
import { ACTORS } from './actors';

/** The errors that deny a call because of its caller. Any other error fails the test. */
const ACCESS_ERROR_CODES = [
  'common.errors.signedOut',
  'common.errors.suspended',
  'common.errors.forbidden',
  'common.errors.notFound',
  'offers.errors.closed',
  'privacy.errors.signInAgain',
  'promotion.errors.invalidReceipt',
];

export const addOwnerReceipt = ({ stackConfig }: IsolatedBackend) =>
  createBillingLedger(stackConfig).addReceipt({
    buyerId: 'owner',
    listingId: 'active',
    tier: 'gold',
    state: 'paid',
  });

/** One valid input per callable. `hasEffect` is for those that deny each item without throwing. */
const buildCalls = (backend: IsolatedBackend) => ({
  createProfile: { input: { displayName: 'Dial Hunter', language: 'en', acceptsTerms: true } },
  updateProfile: { input: { displayName: 'Dial Hunter', city: 'haifa' } },
  recordEmailConfirmed: { input: null },
  markAlertsRead: { input: { createdUntilMs: Date.now() } },
  exportUserData: { input: null },
  fileReport: {
    input: {
      id: 'newReport',
      target: { type: 'user', id: 'spammer' },
      reason: 'abuse',
      text: '',
      conversationId: null,
    },
  },
  deleteAccount: { input: { userId: 'owner' } },
  submitListing: {
    input: { id: 'active', content: { ...SUBMARINER, photoUrls: [] }, stockNumber: null },
  },
  runListingCommand: { input: { id: 'active', command: 'delete' } },
  updateStock: {
    input: { changes: [{ id: 'active', action: 'reprice', priceIls: 41_000 }] },
    hasEffect: ([result]) => result.error === null,
  },
  countListingInterest: {
    input: { ids: ['active'] },
    hasEffect: (interestById) => 'active' in interestById,
  },
  markSold: { input: { listingId: 'active', soldPriceIls: 44_000 } },
  undoSale: { input: { listingId: 'sold' } },
  redeemReceipt: { input: addOwnerReceipt(backend) },
  markConversationRead: { input: { conversationId: 'active_party' } },
  answerOffer: { input: { offerId: 'active_party_1', action: 'accept' } },
  decideCase: {
    input: {
      id: 'newDecision',
      target: { type: 'user', id: 'spammer' },
      action: 'suspendUser',
      reason: DECISION_REASON,
      reportIds: [],
    },
  },
  reverseDecision: { input: { id: 'newDecision', logEntryId: 'removal', reason: DECISION_REASON } },
});

export async function isCallAllowed(backend: IsolatedBackend, actorName: string, name: CallName) {
  const { user } = ACTORS[actorName];
  const caller = user && { ...user, email: `${user.id}@mahog.test`, emailConfirmed: false };
  const { input, hasEffect = () => true } = buildCalls(backend)[name];
  try {
    return hasEffect(await backend.callFunction(caller, name, input));
  } catch (error) {
    if (ACCESS_ERROR_CODES.includes(error.code)) return false;
    throw error;
  }
}
