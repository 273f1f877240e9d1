export { NotFoundScreen as DealsScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as DealScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as DealPlannerScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as DealEditorScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as CatalogPreviewScreen } from '../../screens/app/NotFoundScreen';
