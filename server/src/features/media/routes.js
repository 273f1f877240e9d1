import { uploadPicture } from '@lukluk/domain/media/endpoints';
import sql from 'sql-template-tag';
import { route } from '../../plumbing/http/route.js';
import { receivePicture } from './receivePicture.js';

export function mediaRoutes(services) {
  async function shopOf({ user, query }) {
    if (query.businessId) return query.businessId;
    const membership = await services.db.row(
      sql`select business_id from memberships where user_id = ${user.id} and enabled order by id limit 1`,
    );
    return membership?.businessId ?? null;
  }

  const store = (call) => receivePicture(services, call);

  // A picture is named after its bytes, so storing it again in a retry makes nothing new.
  return [route(uploadPicture, ({ prepared }) => prepared, { businessOf: shopOf, prepare: store })];
}
