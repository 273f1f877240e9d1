import { can } from '../businesses/roles.js';

export const UNDO_DAYS = 30;

/** Each kind of change that can be undone, and the permission to make it. */
const PERMISSION_FOR = {
  import: 'importProducts',
  translation: 'translateCatalog',
  photos: 'editCatalog',
  prices: 'editCatalog',
  move: 'editCatalog',
  hide: 'editCatalog',
  show: 'editCatalog',
  group: 'editCatalog',
  feature: 'editCatalog',
  unfeature: 'editCatalog',
  deal: 'manageDeals',
  delete: 'editCatalog',
};

export const CHANGE_KINDS = Object.keys(PERMISSION_FOR);

/** Whoever may make a kind of change may undo one too. */
export const mayChange = (role, kind) => kind in PERMISSION_FOR && can(role, PERMISSION_FOR[kind]);
