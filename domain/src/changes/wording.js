import { formatVatu } from '../money/format.js';
import { stringsIn } from '../text/i18n.js';
import { nameIn } from '../text/languages.js';

/** What a kind's title needs beside the count. `context` chooses among its forms. */
const FACTS = {
  import: (_, { fileName }) => ({ fileName, context: fileName && 'named' }),
  translation: (_, { direction }) => ({ context: direction }),
  move: (language, details) => ({ context: nameIn(language, details) ? undefined : 'out' }),
  group: (language, details) => ({ context: nameIn(language, details) && 'named' }),
  prices: (language, { percent, amountVt }) => ({
    context: (percent ?? amountVt) < 0 ? 'lowered' : 'raised',
    by:
      percent === undefined
        ? formatVatu(Math.abs(amountVt))
        : stringsIn(language, 'changes')('percent', {
            percent: Math.abs(percent).toLocaleString(language),
          }),
  }),
};

/** "Raised 340 prices by 5%" */
export function changeTitle(language, { kind, details, productCount }) {
  return stringsIn(language, 'changes')(`titles.${kind}`, {
    count: productCount,
    name: nameIn(language, details),
    ...FACTS[kind]?.(language, details),
  });
}

/** What an undo left alone. Empty if it put everything back. */
export function keptText(language, { keptFieldCount, keptProductCount }) {
  const t = stringsIn(language, 'changes');
  return Object.entries({ fields: keptFieldCount, products: keptProductCount })
    .flatMap(([what, count]) => (count > 0 ? t(`kept.${what}`, { count }) : []))
    .join(' ');
}
