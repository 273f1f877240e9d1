import { deferred } from '../deferred/load';

export const inventoryRoutes = [
  {
    name: 'Products',
    path: '/business/:businessId/products',
    screen: deferred('ProductsScreen'),
    access: 'editCatalog',
    steps: ['category'],
  },
  {
    name: 'ProductEditor',
    path: '/business/:businessId/products/:productId',
    screen: deferred('ProductEditorScreen'),
    parent: 'Products',
    access: 'editCatalog',
  },
  {
    name: 'Variants',
    path: '/business/:businessId/products/:productId/variants',
    screen: deferred('VariantsScreen'),
    parent: 'Products',
    access: 'editCatalog',
  },
  {
    name: 'SuggestedGroups',
    path: '/business/:businessId/suggested-groups',
    screen: deferred('SuggestedGroupsScreen'),
    parent: 'Products',
    access: 'editCatalog',
  },
  {
    name: 'AddPhotos',
    path: '/business/:businessId/photos',
    screen: deferred('AddPhotosScreen'),
    parent: 'Products',
    access: 'editCatalog',
  },
  {
    name: 'TakePhotos',
    path: '/business/:businessId/photos/camera',
    screen: deferred('TakePhotosScreen'),
    parent: 'AddPhotos',
    access: 'editCatalog',
  },
  {
    name: 'RecentChanges',
    path: '/business/:businessId/changes',
    screen: deferred('RecentChangesScreen'),
    parent: 'Products',
    access: 'editCatalog',
  },
  {
    name: 'Categories',
    path: '/business/:businessId/categories',
    screen: deferred('CategoriesScreen'),
    parent: 'More',
    access: 'editCatalog',
  },
  {
    name: 'Import',
    path: '/business/:businessId/import',
    screen: deferred('ImportScreen'),
    parent: 'Products',
    access: 'importProducts',
  },
];
