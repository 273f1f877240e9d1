export { DealEditorScreen } from '../../screens/business/dealEditor/DealEditorScreen';
export { DealPlannerScreen } from '../../screens/business/planner/DealPlannerScreen';
export { CatalogPreviewScreen } from '../../screens/business/preview/CatalogPreviewScreen';
export { DealScreen } from '../../screens/shopper/deals/DealScreen';
export { DealsScreen } from '../../screens/shopper/deals/DealsScreen';
