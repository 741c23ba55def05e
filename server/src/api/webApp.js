import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import { notFound } from '../infra/refusal.js';

const root = fileURLToPath(new URL('../../web/', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const hidden = { schema: { hide: true } };

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // The QR reader and the voice encoder are WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    // React Native for Web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    mediaSrc: ["'self'", 'blob:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

function setHeaders(response, path) {
  const policy = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
  response.setHeader('cache-control', policy);
}

/** The app's web build, under `/app`. Every path that is not a file is one of its screens. */
export async function serveWebApp(app) {
  await app.register(helmet, {
    contentSecurityPolicy,
    xFrameOptions: { action: 'deny' },
    // The sign-in window must still reach its opener after visiting the provider.
    crossOriginOpenerPolicy: false,
  });
  await app.register(serveStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders,
  });

  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    if (path.split('/').includes('..')) throw notFound('File');
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
  });
}
