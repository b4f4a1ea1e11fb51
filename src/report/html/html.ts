/** Markup that is safe to print. Only the `html` template creates it. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

const CHARACTER_REFERENCES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderValue(value: HtmlValue | undefined): string {
  if (value === undefined || value === null || value === false) return '';
  if (value instanceof Html) return value.markup;
  if (typeof value === 'object') return value.map(renderValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => CHARACTER_REFERENCES[character] ?? '');
}

/** Escapes every value except nested `Html`. Arrays are joined; null and false print nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}
