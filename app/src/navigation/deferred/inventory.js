export { CategoriesScreen } from '../../screens/business/categories/CategoriesScreen';
export { NotFoundScreen as ImportScreen } from '../../screens/app/NotFoundScreen';
export { ProductEditorScreen } from '../../screens/business/products/ProductEditorScreen';
export { ProductsScreen } from '../../screens/business/products/ProductsScreen';
