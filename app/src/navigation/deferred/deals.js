export { DealsScreen } from '../../screens/shopper/deals/DealsScreen';
export { DealScreen } from '../../screens/shopper/deals/DealScreen';
export { NotFoundScreen as DealPlannerScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as DealEditorScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as CatalogPreviewScreen } from '../../screens/app/NotFoundScreen';
