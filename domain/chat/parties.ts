export type Party = 'buyer' | 'seller';

export interface Parties {
  buyerId: string;
  sellerId: string;
}

/** Returns null if `userId` is neither party. */
export function getParty({ buyerId, sellerId }: Parties, userId: string): Party | null {
  if (userId === buyerId) return 'buyer';
  return userId === sellerId ? 'seller' : null;
}

export const getOtherParty = (party: Party): Party => (party === 'buyer' ? 'seller' : 'buyer');

export const getPartyId = ({ buyerId, sellerId }: Parties, party: Party): string =>
  party === 'buyer' ? buyerId : sellerId;

export const getCounterpartId = ({ buyerId, sellerId }: Parties, userId: string): string =>
  userId === buyerId ? sellerId : buyerId;
