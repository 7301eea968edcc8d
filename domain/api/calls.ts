import type { AccountCalls } from '../account/api';
import type { AlertsCalls } from '../alerts/api';
import type { ChatCalls } from '../chat/api';
import type { DealerCalls } from '../dealer/api';
import type { ListingsCalls } from '../listings/api';
import type { ModerationCalls } from '../moderation/api';
import type { OffersCalls } from '../offers/api';
import type { PrivacyCalls } from '../privacy/api';
import type { PromotionCalls } from '../promotion/api';
import type { SalesCalls } from '../sales/api';

/** Signatures of all callables, shared by the app and the server. Inputs and results are JSON. */
export type Calls = AccountCalls &
  AlertsCalls &
  ChatCalls &
  DealerCalls &
  ListingsCalls &
  ModerationCalls &
  OffersCalls &
  PrivacyCalls &
  PromotionCalls &
  SalesCalls;

export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = Parameters<Calls[Name]>[0];
export type CallResult<Name extends CallName> = ReturnType<Calls[Name]>;

/** Tel Aviv. */
export const FUNCTIONS_REGION = 'me-west1';
