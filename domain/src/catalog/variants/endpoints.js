import { z } from 'zod/v3';
import { endpoint } from '../../api/endpoint.js';
import { pageOf, wholeListQuery } from '../../api/paging.js';
import { changeShape } from '../../changes/shapes.js';
import { groupChanges, newGroup, newGroups, productsToGroup } from './inputs.js';
import { ownGroupShape, proposedGroupShape } from './shapes.js';

const access = 'editCatalog';

export const getOwnGroup = endpoint('GET /businesses/:businessId/product-groups/:groupId', {
  access,
  reply: ownGroupShape,
});

/** `variants` is the whole list: a product that it leaves out stays, in no group. */
export const updateGroup = endpoint('PATCH /businesses/:businessId/product-groups/:groupId', {
  access,
  body: groupChanges,
  reply: ownGroupShape,
});

export const createGroup = endpoint('POST /businesses/:businessId/product-groups', {
  access,
  creates: true,
  amendedBy: updateGroup,
  body: newGroup,
  reply: ownGroupShape,
  status: 201,
});

export const createGroups = endpoint('POST /businesses/:businessId/product-groups/batch', {
  access,
  creates: true,
  body: newGroups,
  reply: z.object({ ids: z.array(z.string()), change: changeShape }),
  status: 201,
});

/** Its products stay. */
export const dissolveGroup = endpoint('DELETE /businesses/:businessId/product-groups/:groupId', {
  access,
});

/** Reads a group's name and options from the products' names. A value that they lack is blank. */
export const proposeGroup = endpoint('POST /businesses/:businessId/product-groups/preview', {
  access,
  creates: false,
  body: productsToGroup,
  reply: proposedGroupShape,
});

/** Ungrouped products of one category whose names differ only by size or colour, the most first. */
export const listGroupSuggestions = endpoint('GET /businesses/:businessId/group-suggestions', {
  access,
  query: wholeListQuery,
  reply: pageOf(proposedGroupShape.extend({ addsTo: z.string().optional() })).extend({
    total: z.number(),
  }),
});
