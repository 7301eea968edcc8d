import type { Server } from '../core/server';

export async function closeOffersOfUser(_server: Server, _userId: string): Promise<void> {}
