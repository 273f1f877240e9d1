export { NotFoundScreen as TranslateScreen } from '../../screens/app/NotFoundScreen';
