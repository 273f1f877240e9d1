import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function toText(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(toText).join('');
  return value || value === 0 ? escapeHtml(value) : '';
}

const unindented = (strings) => ({ raw: strings.map((part) => part.replace(/\n\s*/g, ' ')) });

/** A template that escapes whatever is put into it, except other markup. Blanks leave nothing. */
export const html = (strings, ...values) =>
  new Markup(String.raw(unindented(strings), ...values.map(toText)));

/** A style sheet. Nothing in it is escaped, so it takes our own measures and colours only. */
export const css = (strings, ...values) => new Markup(String.raw(unindented(strings), ...values));

/** Data for the app to read. With no "<" left in it, no text can end the element early. */
export function jsonBlock(id, data) {
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return new Markup(`<script type="application/json" id="${id}">${json}</script>`);
}
