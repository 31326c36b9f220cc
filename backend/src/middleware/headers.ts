import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Backend } from '../backend';

export function safetyHeaders({ settings }: Backend): RequestHandler[] {
  const policy = helmet({
    contentSecurityPolicy: {
      directives: {
        // The barcode decoder is WebAssembly, and photos are resized and shown through blobs.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A server on a home network may have no certificate.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  const origin = settings.CORS_ORIGINS;
  return origin.length > 0 ? [policy, cors({ origin, maxAge: 7200, exposedHeaders: ['Retry-After'] })] : [policy];
}

export const neverCached: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
