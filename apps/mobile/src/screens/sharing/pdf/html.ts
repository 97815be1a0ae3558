/** Markup in which every interpolated string has been escaped. Only `html` creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function escapeText(text: string): string {
  return text
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\r?\n/g, '<br>');
}

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escapeText(String(value));
}

/** A template tag that inserts strings as plain text. As in JSX, false and null insert nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
