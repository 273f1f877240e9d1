import * as endpoints from '@lukluk/domain/catalog/photos/endpoints';
import { route } from '../../../plumbing/http/route.js';
import { receivePicture } from '../../media/receivePicture.js';
import { scanCatalog } from '../scanning.js';
import { addPhoto } from './addedFiles.js';

export const photoRoutes = (services) => [
  route(endpoints.matchPhotos, async (call) => ({
    items: await scanCatalog(services.workers, call, 'matchPhotos', call.body),
  })),
  route(endpoints.addProductPhoto, async (call) => {
    const { params, query, user, now } = call;
    const { url } = await receivePicture(services, call);
    return addPhoto(services.db, params, { url, ...query }, { userId: user.id, now });
  }),
];
