import { LANGUAGES } from '@lukluk/domain/text/languages';
import { getLocales } from 'expo-localization';
import { persistedStore } from './persistedStore';

const deviceLanguage = () =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0];

export const COLOR_SCHEMES = ['system', 'light', 'dark'];

export const usePreferences = persistedStore({ name: 'preferences', version: 1 }, () => ({
  language: deviceLanguage(),
  catalogLanguage: null,
  colorScheme: 'system',
}));

export const useLanguage = () => usePreferences(({ language }) => language);

/** The language of product names. It follows the app's until a shop's EN/FR switch is used. */
export const useCatalogLanguage = () =>
  usePreferences(({ catalogLanguage, language }) => catalogLanguage ?? language);

export const setLanguage = (language) =>
  usePreferences.setState({ language, catalogLanguage: null });

export const setCatalogLanguage = (catalogLanguage) => usePreferences.setState({ catalogLanguage });

export const setColorScheme = (colorScheme) => usePreferences.setState({ colorScheme });
