import { AppError } from '../errors/AppError';
import type { Listing, ListingStatus } from './types';

type ListingEvent =
  | 'edit'
  | 'approve'
  | 'reject'
  | 'restoreApproved'
  | 'pause'
  | 'resume'
  | 'sell'
  | 'undoSale'
  | 'remove'
  | 'undoRemoval';

interface Transition {
  from: ListingStatus[];
  event: ListingEvent;
  /** A moderator acts as `safetyCheck` when deciding a held revision. */
  actor: 'owner' | 'safetyCheck' | 'moderator';
  /** `previous` is the status that the listing had before its review, sale or removal. */
  to: ListingStatus | 'unchanged' | 'previous';
}

const TRANSITIONS: Transition[] = [
  { from: ['pending', 'rejected'], event: 'edit', actor: 'owner', to: 'pending' },
  { from: ['active', 'paused'], event: 'edit', actor: 'owner', to: 'unchanged' },
  { from: ['pending'], event: 'approve', actor: 'safetyCheck', to: 'previous' },
  { from: ['active', 'paused'], event: 'approve', actor: 'safetyCheck', to: 'unchanged' },
  { from: ['pending', 'active', 'paused'], event: 'reject', actor: 'safetyCheck', to: 'rejected' },
  { from: ['rejected'], event: 'restoreApproved', actor: 'owner', to: 'previous' },
  { from: ['active'], event: 'pause', actor: 'owner', to: 'paused' },
  { from: ['paused'], event: 'resume', actor: 'owner', to: 'active' },
  { from: ['active', 'paused'], event: 'sell', actor: 'owner', to: 'sold' },
  { from: ['sold'], event: 'undoSale', actor: 'owner', to: 'previous' },
  {
    from: ['pending', 'active', 'paused', 'sold', 'rejected'],
    event: 'remove',
    actor: 'moderator',
    to: 'removed',
  },
  { from: ['removed'], event: 'undoRemoval', actor: 'moderator', to: 'previous' },
];

const findTransition = (status: ListingStatus, event: ListingEvent) =>
  TRANSITIONS.find((transition) => transition.event === event && transition.from.includes(status));

export const canApplyEvent = (status: ListingStatus, event: ListingEvent): boolean =>
  findTransition(status, event) !== undefined;

/** Returns the status after `event`. Throws an `AppError` if `status` does not allow `event`. */
export function getNextStatus(
  status: ListingStatus,
  event: ListingEvent,
  previousStatus: ListingStatus = 'active',
): ListingStatus {
  const transition = findTransition(status, event);
  if (!transition) throw new AppError(`listings.errors.status.${status}`);
  if (transition.to === 'unchanged') return status;
  return transition.to === 'previous' ? previousStatus : transition.to;
}

/** In order of prominence. */
const OWNER_ACTIONS = [
  'edit',
  'restoreApproved',
  'pause',
  'resume',
  'sell',
  'promote',
  'copy',
  'delete',
] as const;
export type OwnerAction = (typeof OWNER_ACTIONS)[number];

type ListingState = Pick<Listing, 'status' | 'publishedAt'>;

function isActionAllowed({ status, publishedAt }: ListingState, action: OwnerAction): boolean {
  switch (action) {
    case 'delete':
      return true;
    case 'copy':
      return status !== 'removed';
    case 'promote':
      return status === 'active';
    case 'restoreApproved':
      return publishedAt !== null && canApplyEvent(status, action);
    default:
      return canApplyEvent(status, action);
  }
}

/** Excludes `undoSale`, whose time limit belongs to the sale. */
export const getOwnerActions = (listing: ListingState): OwnerAction[] =>
  OWNER_ACTIONS.filter((action) => isActionAllowed(listing, action));

/** Brand and model are immutable once a listing has been active. */
export const canChangeModel = ({ publishedAt }: Pick<Listing, 'publishedAt'>): boolean =>
  publishedAt === null;
