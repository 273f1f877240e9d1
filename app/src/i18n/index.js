import '../platform/pluralRules';
import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as fr from './fr';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { ...en }, fr: { ...fr } },
  lng: LANGUAGES[0],
  fallbackLng: LANGUAGES[0],
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('vatu', formatVatu);
i18n.services.formatter.add('number', formatNumber);
