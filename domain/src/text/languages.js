export const LANGUAGES = ['en', 'fr'];

/** Text in the reader's language or, where that is missing, in the other. */
export const inLanguage = (language, english, french) =>
  (language === 'fr' ? french || english : english || french) ?? '';

export const nameIn = (language, { nameEn, nameFr }) => inLanguage(language, nameEn, nameFr);

/** The names that something has, the English one first. */
export const namesOf = ({ nameEn, nameFr }) => [nameEn, nameFr].filter(Boolean);
