import express, { Router } from 'express';

/** A name with a hash in it never changes its contents. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the browser app. Any address that a person can open is the app's to make sense of. */
export function webBuildRouter(root: string): Router {
  const files = express.static(root, {
    setHeaders: (response, path) =>
      response.setHeader('Cache-Control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  return Router()
    .use(files)
    .get('/{*page}', (request, response, next) => {
      if (request.path.includes('.') || !request.accepts('html')) next();
      else response.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
    });
}
