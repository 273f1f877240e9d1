// expo-localization would also work out each language's number formats, which delays the start.
export const deviceLanguages = () =>
  globalThis.navigator?.languages?.map((tag) => tag.split('-')[0].toLowerCase()) ?? [];
