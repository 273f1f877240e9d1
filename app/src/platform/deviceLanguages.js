import { getLocales } from 'expo-localization';

/** The languages that the device is set to, as "fr" or "en", the preferred one first. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);
