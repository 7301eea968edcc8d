import cors from 'cors';
import express from 'express';
import { createBillingRouter } from '../billing/createBillingRouter';
import { createMailboxRouter } from '../mailbox/createMailboxRouter';
import { createMediaRouter } from '../media/createMediaRouter';
import { createPushRouter } from '../push/createPushRouter';
import { getBindAddress, readStackConfigFromEnv } from '../stack/stackConfig';
import { PORTS } from '../stack/ports';

const stackConfig = readStackConfigFromEnv();
const { local, web } = PORTS[stackConfig.name];

express()
  .use(
    cors({
      origin: ['localhost', '127.0.0.1', stackConfig.host].map((host) => `http://${host}:${web}`),
    }),
  )
  .use('/media', createMediaRouter(stackConfig))
  .use('/push', createPushRouter(stackConfig))
  .use('/billing', createBillingRouter(stackConfig))
  .use('/mailbox', createMailboxRouter(stackConfig))
  .listen(local, getBindAddress(stackConfig));
