export { NotFoundScreen as HomeScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as SearchScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as ShopScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as ProductScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as RecentlyViewedScreen } from '../../screens/app/NotFoundScreen';
