import type { Documents } from './requests';

interface Actor {
  /** The user in the ID token. */
  user: { id: string; role: 'user' | 'moderator' } | null;
  /** Changes to the seeded data that hold for each request of this actor. */
  state?: Documents;
}

const OWNER_USER = { id: 'owner', role: 'user' } as const;

/** `blocked`, `suspended` and `deleted` are the owner, with a token issued before the change. */
export const ACTORS: Record<string, Actor> = {
  signedOut: { user: null },
  owner: { user: OWNER_USER },
  otherParty: { user: { id: 'party', role: 'user' } },
  stranger: { user: { id: 'stranger', role: 'user' } },
  blocked: {
    user: OWNER_USER,
    state: { 'blocks/party_owner': { blockerId: 'party', blockedId: 'owner' } },
  },
  suspended: { user: OWNER_USER, state: { 'users/owner': { suspended: true } } },
  deleted: {
    user: OWNER_USER,
    state: { 'users/owner': null, 'deletions/owner': { finishedAt: null } },
  },
  moderator: { user: { id: 'moderator', role: 'moderator' } },
};
