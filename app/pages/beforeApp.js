// The few lines that a drawn page carries inline, to serve its visitor until the app has loaded.
import { FIRST_SCREEN_IDS } from '@lukluk/domain/pages/firstScreen';
import { readWholeNumber } from '@lukluk/domain/validation/typedNumbers';
import { centreIn } from '../src/platform/centreIn.web';
import { BUTTON, carryOver, findDrawing, PRESSED } from '../src/platform/firstScreen/carryOver';
import { keepEarlyAdds, readEarlyAdds } from '../src/platform/firstScreen/earlyAdds';
import { describeViewer } from '../src/platform/firstScreen/viewerCookie';
import { WIDE_WINDOW } from '../src/theme/tokens';

function showAdds() {
  const added = readEarlyAdds();
  for (const { dataset } of findDrawing().querySelectorAll('[data-adds]')) {
    if (added[dataset.adds]) dataset.added = added[dataset.adds];
  }
}

function showChosen() {
  for (const item of findDrawing().querySelectorAll('[data-chosen]')) {
    centreIn(item.closest('[data-choices]'), item);
  }
}

/** Adds as many as a field beside the button says. What cannot be read is left for the app to explain. */
function add(button) {
  const field = button.parentElement.querySelector('input');
  const { value: qty } = readWholeNumber(field?.value ?? '1');
  if (!qty) return;
  keepEarlyAdds({ [button.dataset.adds]: qty });
  if (field) field.value = field.defaultValue;
  showAdds();
}

/** Each Add counts. Of other buttons only the last is pressed later: people repeat a tap that did nothing. */
function keepTap({ target }) {
  const button = target.closest(BUTTON);
  if (!findDrawing()?.contains(button) || button.matches('[aria-disabled=true]')) return;
  findDrawing().querySelector(`[${PRESSED}]`)?.removeAttribute(PRESSED);
  if (button.dataset.adds) add(button);
  else button.setAttribute(PRESSED, '');
}

const pictureWatcher = new IntersectionObserver((boxes) => {
  for (const { target, isIntersecting } of boxes) if (isIntersecting) target.dataset.seen = '';
});

/** Browsers fetch pictures well ahead of the window, which would hold up the app's script. */
function showPicturesInView() {
  for (const picture of findDrawing().querySelectorAll('img')) {
    pictureWatcher.observe(picture.parentElement);
  }
}

function finishDrawing() {
  showChosen();
  showPicturesInView();
  showAdds();
}

async function redraw() {
  const reply = await fetch(location.href);
  const page = new DOMParser().parseFromString(await reply.text(), 'text/html');
  const [guess, drawing] = [findDrawing(), page.getElementById(FIRST_SCREEN_IDS.drawing)];
  if (!guess || !drawing) return;
  guess.after(drawing);
  carryOver(guess, drawing);
  finishDrawing();
}

/** On a first visit the server has guessed the window. A near guess stays on show meanwhile. */
function fitToViewer() {
  const guess = findDrawing();
  const drawn = guess.dataset;
  const { width, scheme, utcOffset } = describeViewer();
  if (width === +drawn.width && scheme === drawn.scheme && utcOffset === +drawn.utcOffset) return;
  guess.hidden = width >= WIDE_WINDOW !== drawn.width >= WIDE_WINDOW;
  guess.toggleAttribute('data-inverted', scheme !== drawn.scheme);
  function showGuess() {
    guess.hidden = false;
    guess.removeAttribute('data-inverted');
  }
  redraw().then(showGuess, showGuess);
}

const noteScroll = () => findDrawing()?.setAttribute('data-scrolled', true);

/** The first use of Intl takes a cheap phone over 0.1 s, which it can spare while it waits. */
function warmUpIntl() {
  const { lang } = document.documentElement;
  new Date().toLocaleString(undefined, { timeZone: 'UTC' });
  new Date().toLocaleString(lang, { month: 'short' });
  new Intl.PluralRules(lang).select(1);
  lang.localeCompare('é');
}

document.addEventListener('click', keepTap);
document.addEventListener('scroll', noteScroll, { capture: true });
// This script comes before the markup.
document.addEventListener('readystatechange', finishDrawing, { once: true });
document.documentElement.dataset.picturesWait = '';
fitToViewer();
window.requestIdleCallback?.(warmUpIntl);
