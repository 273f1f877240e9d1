export const ROLES = ['owner', 'manager', 'staff'];

const MANAGERS = ['owner', 'manager'];

/** Who may do what in a shop. The server's routes and the app's menus both read this table. */
export const PERMISSIONS = {
  viewBusiness: ROLES,
  viewQuotes: ROLES,
  viewDeals: ROLES,
  editCatalog: ROLES,
  replyToQuotes: MANAGERS,
  manageDeals: MANAGERS,
  importProducts: MANAGERS,
  translateCatalog: MANAGERS,
  editSettings: MANAGERS,
  manageStaff: MANAGERS,
  deleteBusiness: ['owner'],
};

export const can = (role, permission) => PERMISSIONS[permission].includes(role);

const MANAGED_ROLES = { owner: ROLES, manager: ['staff'], staff: [] };

/** The roles that a member may grant, and whose holders they may change or remove. */
export const rolesManagedBy = (role) => MANAGED_ROLES[role] ?? [];

/** Someone who is only invited, or is disabled, owns nothing. */
export const holdsShop = ({ role, enabled, status }) =>
  role === 'owner' && enabled && status === 'active';
