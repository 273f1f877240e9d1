export { RecentlyViewedScreen } from '../../screens/shopper/recent/RecentlyViewedScreen';
