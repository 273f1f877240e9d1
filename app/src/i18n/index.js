import '../platform/pluralRules';
import { i18n } from '@lukluk/domain/text/i18n';
import { setI18n } from 'react-i18next';

setI18n(i18n);

export { i18n };
