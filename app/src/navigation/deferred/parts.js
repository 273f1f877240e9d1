// All that the first script leaves out. It is one script because Metro moves whatever two lazy
// scripts share back into the first load.
export { addDeferredStrings } from '../../i18n/deferredStrings';
export { PermissionGate } from '../../screens/app/PermissionGate';
export { BusinessTabLinks } from '../bars/BusinessTabLinks';
export * from './accounts';
export * from './comparisons';
export * from './deals';
export * from './inventory';
export * from './quotes';
export * from './storefront';
export * from './translation';
