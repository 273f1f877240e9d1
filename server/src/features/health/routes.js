import { getHealth } from '@lukluk/domain/api/health';
import sql from 'sql-template-tag';
import { route } from '../../plumbing/http/route.js';
import { checkMediaFolder } from '../media/folder.js';

export const healthRoutes = ({ db, settings }) => [
  route(getHealth, async ({ request }) => {
    // With HEAD, apps ask whether they are online. A full disk must not tell them no.
    if (request.method === 'GET') await checkMediaFolder(settings.mediaDir);
    return db.row(sql`select 'ok' as status`);
  }),
];
