import { notFound } from '@lukluk/domain/api/problem';
import { APP_ID, LINKED_PATHS } from '@lukluk/domain/sharing/appLinks';
import express from 'express';

const forApple = (teamId) => ({
  applinks: {
    details: [
      {
        appIDs: [`${teamId}.${APP_ID}`],
        components: LINKED_PATHS.map((path) => ({ '/': `${path}*` })),
      },
    ],
  },
});

// Android reads the paths from the app's manifest.
const forAndroid = (fingerprints) => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: fingerprints,
    },
  },
];

const serveFor = (signer, describe) => (request, response) => {
  if (!signer) throw notFound();
  response.json(describe(signer));
};

/** The files that a phone reads before it lets this site's links open the installed app. */
export const appLinks = ({ appleTeamId, androidFingerprints }) =>
  express
    .Router()
    .get('{/.well-known}/apple-app-site-association', serveFor(appleTeamId, forApple))
    .get('/.well-known/assetlinks.json', serveFor(androidFingerprints, forAndroid));
