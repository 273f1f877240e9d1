import { LANGUAGES } from '@lukluk/domain/text/languages';
import { useContext } from 'react';
import { deviceLanguages } from '../platform/deviceLanguages';
import { ViewerContext } from '../platform/ViewerContext';
import { persistedStore } from './persistedStore';

const deviceLanguage = () =>
  deviceLanguages().find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0];

export const COLOR_SCHEMES = ['system', 'light', 'dark'];

// Version 1 also kept what a shop's EN/FR switch had chosen. Where set, that is the later choice.
const withOneLanguage = ({ catalogLanguage, ...preferences }) => ({
  ...preferences,
  language: catalogLanguage ?? preferences.language,
});

export const usePreferences = persistedStore(
  { name: 'preferences', version: 2, migrations: { 2: withOneLanguage } },
  () => ({
    language: deviceLanguage(),
    colorScheme: 'system',
  }),
);

export function useLanguage() {
  const stored = usePreferences(({ language }) => language);
  return useContext(ViewerContext)?.language ?? stored;
}

export const setLanguage = (language) => usePreferences.setState({ language });

export const setColorScheme = (colorScheme) => usePreferences.setState({ colorScheme });
