import type { AlertContent } from '@/domain/alerts/types';
import type { Server } from '../core/server';

export async function sendAlert(
  _server: Server,
  _alert: { id: string; userId: string; content: AlertContent },
): Promise<void> {}
