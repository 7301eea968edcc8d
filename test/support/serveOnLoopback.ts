import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll } from '@jest/globals';
import type { Express } from 'express';

/** Registers Jest hooks that serve `app` on a free loopback port. Returns a getter of its URL. */
export function serveOnLoopback(app: Express): () => string {
  let server: Server;
  beforeAll(async () => {
    server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
  });
  afterAll(() => once(server.close(), 'close'));
  return () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
