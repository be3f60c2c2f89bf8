import { Hono } from 'hono';

import type { Config } from '../../config';

const OPENED_IN_APP = ['/p/*', '/u/*'];

/** The files by which iOS and Android learn that this server's links belong to the app. */
export function appLinkPages({ iosAppIds, android }: Config): Hono {
  const details = [{ appIDs: iosAppIds, components: OPENED_IN_APP.map((path) => ({ '/': path })) }];
  const statements = android && [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: android.packageName,
        sha256_cert_fingerprints: android.fingerprints,
      },
    },
  ];
  return new Hono()
    .get('/.well-known/apple-app-site-association', (c) =>
      c.json({ applinks: { details: iosAppIds.length > 0 ? details : [] } }),
    )
    .get('/.well-known/assetlinks.json', (c) => c.json(statements ?? []));
}
