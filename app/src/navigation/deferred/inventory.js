export { CategoriesScreen } from '../../screens/business/categories/CategoriesScreen';
export { ImportScreen } from '../../screens/business/import/ImportScreen';
export { ProductEditorScreen } from '../../screens/business/products/ProductEditorScreen';
export { ProductsScreen } from '../../screens/business/products/ProductsScreen';
