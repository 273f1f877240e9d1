import { namesInPath } from './categoryPaths.js';
import { mainName, nameKey } from './planning/keys.js';

const TOTAL = /^(grand |sub[ -]?|sous[ -])?totals?( général| for)?\s*:?$/i;

/** Whether an entry is called nothing but "Total", or "Total roofing" in that section. */
export function isTotal({ values, section }) {
  const [label, other] = [values.sku, mainName(values)].filter(Boolean);
  if (!label || other) return false;
  const sectionName = nameKey(namesInPath(section).at(-1) ?? '');
  return TOTAL.test(nameKey(label).replace(sectionName, '').trim());
}
