import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import { createLoggingOptions } from '../http/logging';
import { registerArticleRoutes } from './articles/article-routes';
import type { ConsoleContext } from './console-context';
import { createFoodListLoader } from './foods/food-list';
import { registerFoodRoutes } from './foods/food-routes';
import { registerFoodImportRoutes } from './foods/import-routes';
import { registerAccessControl } from './http/access-control';
import { registerAssets } from './http/assets';
import { registerErrorPages } from './http/error-pages';
import { registerRendering } from './http/rendering';
import { registerInboxRoutes } from './inbox/inbox-routes';
import { registerMeterRoutes } from './meter/meter-routes';
import { registerRegistrationRoutes } from './registrations/registration-routes';
import { registerVideoRoutes } from './videos/video-routes';

const HELMET_OPTIONS: FastifyHelmetOptions = {
  enableCSPNonces: true,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'"],
      imgSrc: ["'self'", 'https:', 'data:'],
      mediaSrc: ["'self'", 'https:', 'blob:'],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // With helmet's default of no-referrer, browsers send "Origin: null" with every form.
  referrerPolicy: { policy: 'same-origin' },
  strictTransportSecurity: false,
};

export async function createConsoleServer(
  context: ConsoleContext,
  accessToken: string,
): Promise<FastifyInstance> {
  const { config } = context;
  // A browser opens connections ahead of use, which would otherwise delay the shutdown.
  const server = Fastify({ ...createLoggingOptions(config.logLevel), forceCloseConnections: true });

  await server.register(helmet, HELMET_OPTIONS);
  await server.register(cookie);
  await server.register(formBody);
  await server.register(multipart, { throwFileSizeLimit: false });
  await registerRendering(server, config.timeZone);
  registerAccessControl(server, accessToken);
  registerErrorPages(server);
  await registerAssets(server, config.mediaDirectory);

  const loadFoodList = createFoodListLoader();
  server.get('/', (_request, reply) => reply.redirect('/inbox'));
  registerInboxRoutes(server, context);
  registerArticleRoutes(server, context);
  registerVideoRoutes(server, context);
  registerFoodRoutes(server, context, loadFoodList);
  registerFoodImportRoutes(server, context, loadFoodList);
  registerMeterRoutes(server, context);
  registerRegistrationRoutes(server, context);
  return server;
}
