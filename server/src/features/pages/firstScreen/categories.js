import { radius, space, TOUCH_SIZE } from '@lukluk/domain/branding/tokens';
import { categoryLevel, MOST_CATEGORY_CHIPS, unfoldedTree } from '@lukluk/domain/catalog/browsing';
import { pathTo } from '@lukluk/domain/catalog/categoryTree';
import { formatNumber } from '@lukluk/domain/money/format';
import { nameIn } from '@lukluk/domain/text/languages';
import { stringsIn } from '../../../plumbing/strings.js';
import { css, html } from '../html.js';

const MOST_BRANCHES = 20;

function link({ id, className, style, content }, categoryId) {
  const href = id ? `?category=${id}` : '?';
  const current = id === categoryId && 'current';
  return html`<a class="row ${className} ${current}" style="${style}" href="${href}"
    >${content}</a
  >`;
}

export function categoryChips({ categories, categoryId, language }) {
  const { parent, choices } = categoryLevel(categories, categoryId);
  if (choices.length === 0) return null;
  const chips = [
    { id: parent?.id, content: stringsIn(language, 'storefront')('categories.all') },
    ...choices.slice(0, MOST_CATEGORY_CHIPS).map((category) => ({
      id: category.id,
      className: category.hasChildren && 'has-children',
      content: nameIn(language, category),
    })),
  ];
  return html`<div class="chips row label narrow-only">
    ${chips.map((chip) => link(chip, categoryId))}
  </div>`;
}

export function categoryTree({ categories, categoryId, language }) {
  const branches = unfoldedTree(categories, categoryId)
    .slice(0, MOST_BRANCHES)
    .map((category) => ({
      id: category.id,
      className: (category.depth === 0 || category.id === categoryId) && 'strong',
      style: `padding-left:${(category.depth + 1) * space.md}px`,
      content: html`
        <span class="two-lines">${nameIn(language, category)}</span>
        <span class="count small muted">${formatNumber(category.productCount)}</span>
      `,
    }));
  const all = {
    className: 'strong',
    content: stringsIn(language, 'storefront')('categories.allProducts'),
  };
  return html`<div class="tree">
    ${[all, ...branches].map((branch) => link(branch, categoryId))}
  </div>`;
}

function trailLinks(trail, className, { categoryId, language }) {
  if (trail.length === 0) return null;
  const steps = [
    { content: stringsIn(language, 'storefront')('categories.allProducts') },
    ...trail.map((category) => ({ id: category.id, content: nameIn(language, category) })),
  ];
  return html`<div class="trail row label ${className}">
    ${steps.map((step) => link(step, categoryId))}
  </div>`;
}

export function breadcrumb(browsing) {
  const { categories, categoryId } = browsing;
  return [
    trailLinks(categoryLevel(categories, categoryId).trail, 'narrow-only', browsing),
    trailLinks(pathTo(categories, categoryId), 'wide-only', browsing),
  ];
}

export const categoryStyles = css`
  .chips a,
  .tree a,
  .trail a {
    min-height: ${TOUCH_SIZE}px;
  }
  .chips {
    margin: 0 -${space.lg}px;
    padding: 0 ${space.lg}px;
    overflow-x: auto;
    scrollbar-width: none;
  }
  .chips a {
    flex: none;
    padding: 0 ${space.lg}px;
    background: var(--card);
    border: 1px solid var(--line);
    border-radius: ${radius.pill}px;
  }
  .chips .has-children {
    padding-right: ${space.lg + 20}px;
  }
  .chips .current {
    color: var(--onBrand);
    background: var(--brand);
    border-color: var(--brand);
  }
  .tree {
    padding: ${space.sm}px;
    background: var(--card);
    border: 1px solid var(--line);
    border-radius: ${radius.lg}px;
  }
  .tree a {
    justify-content: space-between;
    padding: 0 ${space.md}px;
    border-radius: ${radius.md}px;
  }
  .tree .count {
    flex: none;
  }
  .tree .current {
    color: var(--brandText);
    background: var(--brandSoft);
  }
  .trail {
    flex-wrap: wrap;
    gap: 0 26px;
    color: var(--brandText);
  }
  .trail .current {
    color: var(--ink);
  }
`;
