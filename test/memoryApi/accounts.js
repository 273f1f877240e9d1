import * as accounts from '@lukluk/domain/accounts/endpoints';
import { invalidFields } from '@lukluk/domain/api/problem';
import * as businesses from '@lukluk/domain/businesses/endpoints';
import * as members from '@lukluk/domain/members/endpoints';
import { listBlockedSenders } from '@lukluk/domain/quotes/blocking/endpoints';
import { byId, nextId, onePage } from './replies';

const createdAt = '2027-01-01T00:00:00.000Z';

export const NO_PAPERWORK = { taxNumber: '', paymentDetails: '', terms: '' };

function userHandlers(data) {
  Object.assign(data.user, { createdAt, hasPassword: false, phoneConfirmed: false });
  data.code = '482913';

  function signIn({ body }) {
    if (body.code !== data.code) throw invalidFields({ code: { code: 'wrong_code' } });
    return { token: 'token', user: data.user };
  }

  return [
    [accounts.getSignInMethods, () => ({ sms: Boolean(data.hasGateway) })],
    [accounts.requestCode, () => ({ expiresInSeconds: 600 })],
    [accounts.signInWithCode, signIn],
    [accounts.endSession, () => {}],
    [accounts.getMe, () => data.user],
    [accounts.updateMe, ({ body }) => Object.assign(data.user, body)],
    [accounts.requestEmailCode, () => ({ expiresInSeconds: 600 })],
    [accounts.confirmEmail, (call) => Object.assign(signIn(call).user, { email: call.body.email })],
    [accounts.setPassword, () => Object.assign(data.user, { hasPassword: true })],
  ];
}

function businessHandlers(data) {
  const asMember = (shop) => ({
    ...NO_PAPERWORK,
    ...shop,
    ownerId: data.user.id,
    createdAt,
    role: data.role,
  });

  function create({ body }) {
    data.shops.push({ ...data.shops[0], ...body, id: nextId(data.shops) });
    return asMember(data.shops.at(-1));
  }
  function update({ params, body }) {
    const shop = byId(data.shops, params.businessId);
    return asMember(Object.assign(shop, body, { version: shop.version + 1 }));
  }
  const setDelivery = ({ params, body }) =>
    onePage(update({ params, body: { deliveryOptions: body.items } }).deliveryOptions);

  function dashboard({ params }) {
    const products = data.products.filter(({ businessId }) => businessId === params.businessId);
    return {
      totalProducts: products.length,
      activeListings: products.filter(({ visible }) => visible).length,
      categories: data.categories.length,
      staff: data.members.length,
      activeDeals: 0,
      newQuotes: 0,
      stepsLeft: ['logo'],
    };
  }

  return [
    [businesses.listMyBusinesses, () => onePage([asMember(data.shops[0])])],
    [businesses.getBusiness, ({ params }) => asMember(byId(data.shops, params.businessId))],
    [businesses.createBusiness, create],
    [businesses.updateBusiness, update],
    [businesses.setDeliveryOptions, setDelivery],
    [businesses.getDashboard, dashboard],
    [listBlockedSenders, () => onePage([])],
  ];
}

function memberHandlers(data) {
  data.members = [];

  function add(fields) {
    const invited = { userId: null, name: null, status: 'invited', enabled: true, version: 1 };
    data.members.push({ id: nextId(data.members), businessId: '1', ...invited, ...fields });
    return data.members.at(-1);
  }
  const { id: userId, name, email: inviteEmail } = data.user;
  add({ userId, name, inviteEmail, role: 'owner', status: 'active' });

  return [
    [members.listInvitations, () => onePage([])],
    [members.listMembers, () => onePage(data.members)],
    [members.inviteMember, ({ body }) => add(body)],
    [
      members.updateMember,
      ({ params, body }) => Object.assign(byId(data.members, params.membershipId), body),
    ],
  ];
}

export const accountsHandlers = (data) => [
  ...userHandlers(data),
  ...businessHandlers(data),
  ...memberHandlers(data),
];
