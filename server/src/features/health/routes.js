import { getHealth } from '@lukluk/domain/api/health';
import sql from 'sql-template-tag';
import { route } from '../../plumbing/http/route.js';
import { checkMediaFolder } from '../media/folder.js';

export const healthRoutes = ({ db, settings }) => [
  route(getHealth, async ({ request }) => {
    const [health] = await Promise.all([
      db.row(sql`select 'ok' as status`, { prepared: true }),
      // With HEAD, apps ask whether they are online. A full disk must not tell them no.
      request.method === 'GET' && checkMediaFolder(settings.mediaDir),
    ]);
    return health;
  }),
];
