import * as endpoints from '@lukluk/domain/accounts/endpoints';
import { route } from '../http/route.js';
import { updateProfile } from './users.js';

export const accountRoutes = ({ db }) => [
  route(endpoints.getMe, ({ user }) => user),
  route(endpoints.updateMe, ({ user, body }) => updateProfile(db, user.id, body)),
];
