import compression from 'compression';
import express from 'express';

/** Serves the web export in `root` with compression and an index.html fallback. */
export const createWebHost = (root: string) =>
  express()
    .use(compression())
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
