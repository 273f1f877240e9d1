export { TranslateScreen } from '../../screens/business/translate/TranslateScreen';
