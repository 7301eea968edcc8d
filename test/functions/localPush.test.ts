import { EventEmitter, once } from 'node:events';
import express from 'express';
import { createLocalPush } from '@/dev/push/createLocalPush';
import { createPushRouter } from '@/dev/push/createPushRouter';
import { generateId } from '@/dev/seed/generateId';
import { describePushContract } from '../contracts/pushService';
import { serveOnLoopback } from '../support/serveOnLoopback';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
const requestEvents = new EventEmitter();

const getServerUrl = serveOnLoopback(
  express()
    .use('/push/offset', (_request, response, next) => {
      response.on('finish', () => requestEvents.emit('offset'));
      next();
    })
    .use('/push', createPushRouter(backend.stackConfig)),
);

describePushContract(() => {
  const userId = generateId();
  return {
    userId,
    app: createLocalPush({ serverUrl: getServerUrl(), userId: () => userId }),
    server: backend.server.push,
    denyPermission: () =>
      fetch(`${getServerUrl()}/push/users/${userId}/deny`, { method: 'POST', redirect: 'manual' }),
    waitUntilListening: () => once(requestEvents, 'offset'),
  };
});
