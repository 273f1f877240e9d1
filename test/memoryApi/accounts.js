import { getMe } from '@lukluk/domain/accounts/endpoints';
import { getBusiness } from '@lukluk/domain/businesses/endpoints';
import { byId } from './replies';

const createdAt = '2027-01-01T00:00:00.000Z';

export const accountsHandlers = (data) => [
  [getMe, () => ({ createdAt, hasPassword: false, phoneConfirmed: false, ...data.user })],
  [
    getBusiness,
    ({ params }) => ({
      ...byId(data.shops, params.businessId),
      ownerId: data.user.id,
      createdAt,
      role: data.role,
    }),
  ],
];
