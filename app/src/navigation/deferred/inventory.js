export { NotFoundScreen as ProductsScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as ProductEditorScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as CategoriesScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as ImportScreen } from '../../screens/app/NotFoundScreen';
