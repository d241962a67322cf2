import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings.ts';

export async function addGuards(app: FastifyInstance, settings: Settings): Promise<void> {
  const isHttps = settings.publicOrigin?.startsWith('https:') ?? false;
  const { google, endpoints } = settings.phoneApps;
  const { googleWeb } = endpoints;
  // Fastify's plugin for Helmet would read these options afresh for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        // Providers host the profile pictures.
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'", ...(google ? [`${googleWeb}style`] : [])],
        ...(google && {
          scriptSrc: ["'self'", `${googleWeb}client`],
          frameSrc: [googleWeb],
          connectSrc: ["'self'", googleWeb],
        }),
        // On a local network the app is served over plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    // Google's button checks which site it is on, and answers from a pop-up.
    referrerPolicy: { policy: google ? 'strict-origin' : 'no-referrer' },
    crossOriginOpenerPolicy: isHttps && {
      policy: google ? 'same-origin-allow-popups' : 'same-origin',
    },
    originAgentCluster: false,
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(rateLimit, { global: false });
}
