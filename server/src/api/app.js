import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { importFolder } from '../infra/importFolder.js';
import { guardRoutes } from './access.js';
import { serveLive } from './live.js';
import { limitRates } from './rateLimit.js';
import { answerWithRefusals, sendFailure } from './refusals.js';
import { serveWebApp } from './webApp.js';

const { version } = createRequire(import.meta.url)('../../../package.json');

const openapi = {
  openapi: '3.1.0',
  info: { title: 'Workplace Companion', version },
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  security: [{ token: [] }],
};

function keepPrivate(_request, reply, done) {
  reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
  done();
}

function logRequest(request, reply, done) {
  request.log.debug({ req: request, res: reply, ms: reply.elapsedTime }, 'request');
  done();
}

async function serveApi(app, { services, redis }) {
  app.addHook('onRequest', keepPrivate);
  if (services.log.isLevelEnabled('debug')) app.addHook('onResponse', logRequest);
  guardRoutes(app, services);
  await limitRates(app, services.config, redis);

  for (const { module } of await importFolder(new URL('./routes/', import.meta.url))) {
    // An area's own Fastify plugins, such as multipart, apply to its routes alone.
    app.register(async (area) => {
      await module.setUp?.(area);
      for (const route of module.routes) area.route(route);
    });
  }
}

export async function buildApp(services, redis) {
  const app = Fastify({
    loggerInstance: services.log,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendFailure,
    exposeHeadRoutes: false,
  });
  app.decorate('services', services);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  answerWithRefusals(app);

  if (services.config.metricsToken) (await import('./metrics.js')).serveMetrics(app, services);
  await app.register(swagger, { openapi, transform: jsonSchemaTransform });
  app.register(serveApi, { services, redis });
  app.register(serveLive, { services });
  app.register(serveWebApp);
  return app;
}
