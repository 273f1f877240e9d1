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

/** Goes into a template as it is: only for what React has escaped, or the build has made. */
export const trusted = (text) => new Markup(text);

/** The content of a <script> of data. With no "<" left in it, no text can end the element early. */
export const json = (data) => new Markup(JSON.stringify(data).replaceAll('<', '\\u003c'));
