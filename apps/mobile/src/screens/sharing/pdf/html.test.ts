import { expect, it } from 'vitest';
import { html } from './html';

it.each([
  { value: `<a b="c" d='&'>`, expectedMarkup: '&#60;a b=&#34;c&#34; d=&#39;&#38;&#39;&#62;' },
  { value: 'one\r\ntwo\nthree', expectedMarkup: 'one<br>two<br>three' },
  { value: [html`<hr />`, '<hr>'], expectedMarkup: '<hr />&#60;hr&#62;' },
  { value: [0, false as const, null, undefined], expectedMarkup: '0' },
])('inserts $value as $expectedMarkup', ({ value, expectedMarkup }) => {
  expect(html`${value}`.markup).toBe(expectedMarkup);
});
