import { getHealth } from '@lukluk/domain/api/health';
import sql from 'sql-template-tag';
import { route } from '../../plumbing/http/route.js';

export const healthRoutes = ({ db }) => [
  route(getHealth, () => db.row(sql`select 'ok' as status`)),
];
