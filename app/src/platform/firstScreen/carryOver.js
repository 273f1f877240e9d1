import { FIRST_SCREEN_IDS } from '@lukluk/domain/pages/firstScreen';

export const BUTTON = 'button, [role=radio], [role=tab], [role=checkbox]';

/** The attribute of a button that waits for the app to press it. */
export const PRESSED = 'data-pressed';

export const findDrawing = () => document.getElementById(FIRST_SCREEN_IDS.drawing);

const all = (screen, selector) => [...screen.querySelectorAll(selector)];

const labelOf = (element) => element.getAttribute('aria-label') ?? element.textContent;

const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflow);

/** The element that has the same place in `to`, among those of its kind, as `element` in `from`. */
const twinOf = (element, { from, to }, ofItsKind) =>
  ofItsKind(to)[ofItsKind(from).indexOf(element)];

const namesakeOf = (element, screens) =>
  twinOf(element, screens, (screen) =>
    all(screen, element.tagName).filter((other) => labelOf(other) === labelOf(element)),
  );

function carryScroll(screens) {
  const scrollers = (screen) => all(screen, 'div').filter(scrolls);
  for (const element of all(screens.from, 'div')) {
    const { scrollLeft, scrollTop } = element;
    const twin = (scrollLeft || scrollTop) && twinOf(element, screens, scrollers);
    if (twin) Object.assign(twin, { scrollLeft, scrollTop });
  }
}

function carryTyping(screens) {
  for (const field of all(screens.from, 'input')) {
    const twin = namesakeOf(field, screens);
    if (field === document.activeElement) twin?.focus();
    if (twin && field.value !== field.defaultValue) {
      twin.setRangeText(field.value, 0, twin.value.length, 'end');
      twin.dispatchEvent(new Event('input', { bubbles: true }));
    }
  }
}

/** The sizes of a picture share a folder. One that is on show stands in until its twin has come. */
function carryPictures({ from, to }) {
  const folderOf = ({ src }) => src.slice(0, src.lastIndexOf('/'));
  const shown = all(from, 'img').filter(({ naturalWidth }) => naturalWidth > 0);
  for (const twin of all(to, 'img')) {
    const standIn = !twin.complete && shown.find((each) => folderOf(each) === folderOf(twin));
    if (!standIn) continue;
    twin.style.background = `url(${standIn.src}) center / ${twin.style.objectFit} no-repeat`;
    twin.addEventListener('load', () => (twin.style.background = ''), { once: true });
  }
}

/** Replaces one drawing of a screen by another, with what was scrolled, typed and pressed in it. */
export function carryOver(from, to) {
  const pressed = from.querySelector(`[${PRESSED}]`);
  const toPress = pressed && namesakeOf(pressed, { from, to });
  if (from.dataset.scrolled) carryScroll({ from, to });
  carryTyping({ from, to });
  carryPictures({ from, to });
  from.remove();
  toPress?.click();
}
