/** Makes what the browser draws (scroll bars, pickers, the page's ground) match the app. */
export function applyAppearance(chosenScheme, { scheme, colors }) {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = colors.ground;
}

export function applyLanguage(language) {
  // Even the same value would have the whole page styled again.
  if (document.documentElement.lang !== language) document.documentElement.lang = language;
}
