import { after, DAY } from '@/domain/time/durations';
import type { Server } from '@/functions/src/core/server';
import { type Account, addUser } from '../seed/addUser';
import { LOGINS } from './logins';

export async function seedAccounts(server: Server) {
  const addAccount = (
    displayName: string,
    city: string,
    daysAgo: number,
    overrides: Partial<Account> = {},
  ) =>
    addUser(server, {
      displayName,
      city,
      emailConfirmed: true,
      createdAt: after(server.now(), -daysAgo * DAY),
      ...overrides,
    });
  return {
    buyer: await addAccount('Weekend Collector', 'ramat-gan', 410, { email: LOGINS.buyer.email }),
    seller: await addAccount('אספן מהשרון', 'herzliya', 520, {
      email: LOGINS.seller.email,
      language: 'he',
    }),
    dealer: await addAccount('Carmel Watches', 'haifa', 700, { email: LOGINS.dealer.email }),
    moderator: await addAccount('Review Desk', 'tel-aviv', 730, {
      email: LOGINS.moderator.email,
      role: 'moderator',
    }),
    others: await Promise.all([
      addAccount('Boulevard Timepieces', 'tel-aviv', 640),
      addAccount('השען של המושבה', 'jerusalem', 580, { language: 'he' }),
      addAccount('Vintage by the Sea', 'netanya', 450),
      addAccount('כתר ובריח', 'rishon-lezion', 430, { language: 'he' }),
      addAccount('אספנית מהדרום', 'beer-sheva', 390, { language: 'he', emailConfirmed: false }),
    ]),
  };
}
