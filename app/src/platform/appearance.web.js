/** Makes what the browser draws (scroll bars, pickers, the page's ground) match the app. */
export function applyAppearance(chosenScheme, { scheme, colors }) {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = colors.ground;
}
