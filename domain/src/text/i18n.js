// The one i18next of the app and the server. It starts with the namespaces of the app's first
// script, and each side adds the others that it needs.
import { createInstance } from 'i18next';
import { UNKNOWN_VALUE } from '../api/appVersion.js';
import { formatNumber, formatVatu } from '../money/format.js';
import commonEn from '../strings/en/common.json' with { type: 'json' };
import dealsEn from '../strings/en/deals.json' with { type: 'json' };
import storefrontEn from '../strings/en/storefront.json' with { type: 'json' };
import commonFr from '../strings/fr/common.json' with { type: 'json' };
import dealsFr from '../strings/fr/deals.json' with { type: 'json' };
import storefrontFr from '../strings/fr/storefront.json' with { type: 'json' };
import { LANGUAGES } from './languages.js';

export const i18n = createInstance();

i18n.init({
  resources: {},
  lng: LANGUAGES[0],
  fallbackLng: LANGUAGES[0],
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // Strings are plain text. Whatever puts one into HTML escapes it whole.
  interpolation: { escapeValue: false },
  // Any state, role or method that is newer than the app has the same few words.
  parseMissingKeyHandler: (key, fallback = key) =>
    key.split('.').includes(UNKNOWN_VALUE) ? i18n.t('unknownValue') : fallback,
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

/** i18next's `t` for one reader, outside React. */
export const stringsIn = (language, namespace) => i18n.getFixedT(language, namespace);
