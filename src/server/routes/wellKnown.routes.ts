import { Router } from 'express';
import type { Services } from '../services';

/** The files by which iOS and Android let the app use this host's passkeys. They have no envelope. */
export function createWellKnownRouter({ context: { config } }: Services): Router {
  const { iosAppId, androidPackageName, androidCertFingerprints } = config;
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json({ webcredentials: { apps: iosAppId ? [iosAppId] : [] } });
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    const statement = {
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: androidPackageName,
        sha256_cert_fingerprints: androidCertFingerprints,
      },
    };
    response.json(androidCertFingerprints.length > 0 ? [statement] : []);
  });

  return router;
}
