export { NotFoundScreen as ComparisonScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as AskOtherShopsScreen } from '../../screens/app/NotFoundScreen';
