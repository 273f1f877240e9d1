import '../platform/pluralRules';
import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import commonEn from '@lukluk/domain/strings/en/common.json';
import commonFr from '@lukluk/domain/strings/fr/common.json';
import dealsEn from '@lukluk/domain/strings/en/deals.json';
import dealsFr from '@lukluk/domain/strings/fr/deals.json';
import storefrontEn from '@lukluk/domain/strings/en/storefront.json';
import storefrontFr from '@lukluk/domain/strings/fr/storefront.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {},
  lng: LANGUAGES[0],
  fallbackLng: LANGUAGES[0],
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('vatu', formatVatu);
i18n.services.formatter.add('number', formatNumber);

export function addStrings(namespace, english, french) {
  i18n.addResourceBundle('en', namespace, english);
  i18n.addResourceBundle('fr', namespace, french);
}

addStrings('common', commonEn, commonFr);
addStrings('deals', dealsEn, dealsFr);
addStrings('storefront', storefrontEn, storefrontFr);
