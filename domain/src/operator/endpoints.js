import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery } from '../api/paging.js';
import { searchText } from '../catalog/filters.js';
import * as inputs from './inputs.js';
import {
  actShape,
  moderatedProductShape,
  moderatedShopShape,
  moderatedUserShape,
  reportShape,
  shopFileShape,
} from './shapes.js';

export const SHOP_STATES = ['waiting', 'verified', 'suspended', 'deleted'];

export const getContact = endpoint('GET /contact', {
  access: 'public',
  reply: z.object({ email: z.string() }),
});

export const sendReport = endpoint('POST /reports', {
  access: 'user',
  creates: true,
  body: inputs.newReport,
  reply: z.object({ id: z.string() }),
  status: 201,
});

/** What waits for the caller as an operator. `waiting` is null for anyone else. */
export const getWorkload = endpoint('GET /me/operator', {
  access: 'user',
  reply: z.object({ waiting: z.object({ reports: z.number(), names: z.number() }).nullable() }),
});

const forOperator = (signature, contract) =>
  endpoint(signature, { access: 'operator', ...contract });

export const listReports = forOperator('GET /operator/reports', {
  query: pageQuery(),
  reply: pageOf(reportShape),
});

export const closeReport = forOperator('POST /operator/reports/:reportId/close', {
  creates: false,
  body: inputs.reportClosing,
});

export const findShops = forOperator('GET /operator/shops', {
  query: pageQuery({ q: searchText, state: z.enum(SHOP_STATES).optional() }),
  reply: pageOf(moderatedShopShape),
});

export const getShopFile = forOperator('GET /operator/shops/:shopId', { reply: shopFileShape });

export const decideOnShop = forOperator('PATCH /operator/shops/:shopId', {
  body: inputs.shopDecisions,
  reply: moderatedShopShape,
});

export const appointOwner = forOperator('PUT /operator/shops/:shopId/owner', {
  body: inputs.newOwner,
  reply: moderatedShopShape,
});

export const restoreShop = forOperator('POST /operator/shops/:shopId/restore', {
  creates: false,
  body: inputs.restoration,
  reply: moderatedShopShape,
});

export const findProducts = forOperator('GET /operator/shops/:shopId/products', {
  query: pageQuery({ q: searchText, state: z.enum(['hidden']).optional() }),
  reply: pageOf(moderatedProductShape),
});

export const decideOnProduct = forOperator('PATCH /operator/products/:productId', {
  body: inputs.productDecision,
  reply: moderatedProductShape,
});

export const decideOnPicture = forOperator('PATCH /operator/pictures', {
  body: inputs.pictureDecision,
});

export const findUsers = forOperator('GET /operator/users', {
  query: pageQuery({ q: searchText }),
  reply: pageOf(moderatedUserShape),
});

export const decideOnUser = forOperator('PATCH /operator/users/:userId', {
  body: inputs.userDecision,
  reply: moderatedUserShape,
});

export const restoreAccount = forOperator('PUT /operator/users/:userId/phone', {
  body: inputs.accountRestoration,
  reply: moderatedUserShape,
});

export const listActs = forOperator('GET /operator/acts', {
  query: pageQuery({ q: searchText }),
  reply: pageOf(actShape),
});
