export { AskOtherShopsScreen } from '../../screens/shopper/ask/AskOtherShopsScreen';
export { ComparisonScreen } from '../../screens/shopper/comparison/ComparisonScreen';
