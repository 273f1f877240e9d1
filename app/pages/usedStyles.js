// react-native-web has one style sheet, which on a server gathers the colours of every shop drawn.
import { FIRST_SCREEN_IDS } from '@lukluk/domain/pages/firstScreen';

const CLASS_RULE = /^\.([\w-]+).*}/gm;

/** By class name, its rules with their places in the sheet: of two rules, the later wins. */
const rulesByClass = new Map();

function learnRules(sheet, classes) {
  for (const name of [...rulesByClass.keys(), ...classes]) rulesByClass.set(name, []);
  for (const { 0: rule, 1: name, index } of sheet.matchAll(CLASS_RULE)) {
    rulesByClass.set(name, [...(rulesByClass.get(name) ?? []), { rule, index }]);
  }
}

const classesIn = (markup) => [
  ...new Set([...markup.matchAll(/ class="([^"]*)"/g)].flatMap(([, names]) => names.split(' '))),
];

/** The rules that `markup` needs. They hold in the drawing only, so the app's own meet none of them. */
export function stylesUsedIn(markup, readSheet) {
  const classes = classesIn(markup);
  if (!classes.every((name) => rulesByClass.has(name))) learnRules(readSheet(), classes);
  return classes
    .flatMap((name) => rulesByClass.get(name))
    .sort((a, b) => a.index - b.index)
    .map(({ rule }) => `#${FIRST_SCREEN_IDS.drawing} ${rule}`)
    .join('');
}
