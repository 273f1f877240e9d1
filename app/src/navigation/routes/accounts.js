import { deferred } from '../deferred/load';

export const accountsRoutes = [
  { name: 'Account', path: '/account', screen: deferred('AccountScreen') },
  { name: 'SignIn', path: '/sign-in', screen: deferred('SignInScreen'), parent: 'Account' },
  {
    name: 'Profile',
    path: '/account/profile',
    screen: deferred('ProfileScreen'),
    parent: 'Account',
    access: 'user',
  },
  {
    name: 'Businesses',
    path: '/business',
    screen: deferred('BusinessesScreen'),
    parent: 'Account',
    access: 'user',
    tabBar: true,
  },
  {
    name: 'CreateShop',
    path: '/business/new',
    screen: deferred('CreateShopScreen'),
    parent: 'Businesses',
    access: 'user',
  },
  {
    name: 'Dashboard',
    path: '/business/:businessId',
    screen: deferred('DashboardScreen'),
    access: 'viewBusiness',
  },
  {
    name: 'More',
    path: '/business/:businessId/more',
    screen: deferred('MoreScreen'),
    access: 'viewBusiness',
  },
  {
    name: 'Settings',
    path: '/business/:businessId/settings',
    screen: deferred('SettingsScreen'),
    parent: 'More',
    access: 'editSettings',
  },
  {
    name: 'Delivery',
    path: '/business/:businessId/delivery',
    screen: deferred('DeliveryScreen'),
    parent: 'More',
    access: 'editSettings',
  },
  {
    name: 'Staff',
    path: '/business/:businessId/staff',
    screen: deferred('StaffScreen'),
    parent: 'More',
    access: 'manageStaff',
  },
];
