import '../platform/pluralRules';
import { i18n } from '@lukluk/domain/text/i18n';
import { setI18n } from 'react-i18next';

// `useTranslation` copies each own property of this at every mount, and an heir has none.
setI18n(Object.create(i18n));

export { i18n };
