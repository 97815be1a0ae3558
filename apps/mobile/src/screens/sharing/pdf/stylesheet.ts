import { fixedColors, lightTheme } from '../../../theme/colors';
import { html } from './html';

const { colors, tones } = lightTheme;

/** Uses tables and inline blocks, because WebKit splits flex and grid items across pages. */
export const STYLESHEET = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    font:
      10pt/1.45 -apple-system,
      Roboto,
      Inter,
      Helvetica,
      Arial,
      sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
  }
  h1,
  p {
    unicode-bidi: plaintext;
  }
  h1 {
    margin: 16pt 0 6pt;
    font-size: 20pt;
    line-height: 1.2;
    letter-spacing: -0.2pt;
  }
  h2 {
    margin: 20pt 0 6pt;
    font-size: 12.5pt;
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr,
  figure,
  footer {
    break-inside: avoid;
  }
  td {
    padding: 0;
    vertical-align: top;
  }
  strong {
    font-weight: 600;
  }
  footer {
    margin-top: 20pt;
    font-size: 8.5pt;
  }
  footer,
  figcaption,
  .secondary {
    color: ${colors.textSecondary};
  }
  .end {
    text-align: right;
  }
  .header td {
    padding-bottom: 7pt;
    border-bottom: 3pt solid ${fixedColors.brandYellow};
    font-size: 11pt;
    font-weight: 700;
    vertical-align: bottom;
  }
  .organisation {
    color: ${fixedColors.brandBlue};
  }
  .chip {
    display: inline-block;
    padding: 1.5pt 7pt;
    border-radius: 10pt;
    font-size: 8.5pt;
    font-weight: 600;
  }
  .summary {
    margin-top: 12pt;
    padding: 9pt 0 9pt 12pt;
    border-radius: 6pt;
    background: ${colors.page};
  }
  .summary td {
    padding-right: 12pt;
  }
  .summary .secondary {
    font-size: 8.5pt;
  }
  .warning {
    margin-top: 8pt;
    padding: 7pt 12pt;
    border-radius: 6pt;
    color: ${tones.warning.foreground};
    background: ${tones.warning.background};
  }
  .rows td {
    padding: 5pt 10pt 5pt 0;
    border-top: 0.5pt solid ${colors.chipBorder};
  }
  .rows td:last-child {
    padding-right: 0;
  }
  .rows {
    border-bottom: 0.5pt solid ${colors.chipBorder};
  }
  .label-column {
    width: 33%;
  }
  .number-column {
    width: 28pt;
  }
  .result-column {
    width: 48pt;
  }
  .status-column {
    width: 115pt;
  }
  .photos {
    margin-right: -8pt;
    font-size: 0;
  }
  figure {
    display: inline-block;
    width: 50%;
    padding: 4pt 8pt 4pt 0;
    font-size: 8.5pt;
    vertical-align: top;
  }
  img {
    display: block;
    width: 100%;
    aspect-ratio: 4 / 3;
    border-radius: 4pt;
    object-fit: contain;
    background: ${colors.page};
  }
  figcaption {
    margin-top: 3pt;
  }
  td figure {
    width: 33.33%;
  }
</style>`;
