import * as endpoints from '@lukluk/domain/catalog/photos/endpoints';
import { route } from '../../../plumbing/http/route.js';
import { receivePicture } from '../../media/receivePicture.js';
import { addPhoto } from './addedFiles.js';
import { matchPhotos } from './matches.js';

export const photoRoutes = (services) => [
  route(endpoints.matchPhotos, async ({ params, body }) => ({
    items: await matchPhotos(services.db, params.businessId, body.files),
  })),
  route(endpoints.addProductPhoto, async (call) => {
    const { url } = await receivePicture(services, call);
    return addPhoto(services.db, call.params, { url, ...call.query }, call.now);
  }),
];
