import { APP_LINK_PREFIXES } from '@homepoker/protocol';
import type { FastifyInstance } from 'fastify';
import type { PhoneAppSettings } from './settings.ts';

/** The two files by which iOS and Android let this server's links open the app. */
export function serveAssociations(
  app: FastifyInstance,
  { iosAppId, android }: PhoneAppSettings,
): void {
  const serve = (name: string, content: unknown): void =>
    void app.get(`/.well-known/${name}`, { schema: { hide: true } }, (_, reply) =>
      reply.send(content),
    );

  const components = APP_LINK_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
  serve('apple-app-site-association', {
    applinks: { details: iosAppId ? [{ appIDs: [iosAppId], components }] : [] },
  });

  const target = android && {
    namespace: 'android_app',
    package_name: android.packageName,
    sha256_cert_fingerprints: android.fingerprints,
  };
  serve(
    'assetlinks.json',
    target ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }] : [],
  );
}
