import compression from 'compression';
import express from 'express';
import { readStackConfigFromEnv } from '../stack/stackConfig';
import { PORTS } from '../stack/ports';

// Static server for an exported web build, with compression and an index.html fallback.
const [root = 'dist'] = process.argv.slice(2);

express()
  .use(compression())
  .use(express.static(root))
  .use((_request, response) => response.sendFile('index.html', { root }))
  .listen(PORTS[readStackConfigFromEnv().name].web, '127.0.0.1');
