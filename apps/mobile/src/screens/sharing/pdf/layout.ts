import { getTenantTimeZone } from '../../../i18n/getTenantTimeZone';
import type { SummaryField } from '../../../components';
import { lightTheme, type Tone } from '../../../theme/colors';
import { getBandColors } from '../../../theme/contrast';
import type { DocumentContext } from './documentContext';
import { html, type Html } from './html';
import { STYLESHEET } from './stylesheet';

export interface DocumentContent {
  /** The kind of record and its reference, as in "Incident 7F3A-9C21". */
  name: string;
  title: string;
  chips: Html;
  summaryFields: SummaryField[];
  sections: Html;
}

/** `bandColor`, the colour of a tenant's severity band, overrides `tone`. */
export function renderChip(label: string, tone: Tone, bandColor?: string): Html {
  const { foreground, background } = bandColor ? getBandColors(bandColor) : lightTheme.tones[tone];
  return html`<span class="chip" style="color: ${foreground}; background: ${background}"
    >${label}</span
  >`;
}

export function renderSection(title: string, content: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderRows(rows: Html[]): Html {
  return html`<table class="rows">
    ${rows}
  </table>`;
}

function renderSummaryField({ label, value }: SummaryField): Html {
  return html`<td>
    <p class="secondary">${label}</p>
    <p><strong>${value}</strong></p>
  </td>`;
}

/** The content security policy stops the web view from running a script or making a request. */
export function renderDocument(context: DocumentContext, content: DocumentContent): Html {
  const { t, locale, config, user, createdAt, warnings, formatDateTime } = context;
  const footerText = t('sharing.pdf.footer', {
    name: user.name,
    time: formatDateTime(createdAt),
    timeZone: getTenantTimeZone(config).replaceAll('_', ' '),
  });
  return html`<!doctype html>
    <html lang="${locale.languageTag}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${content.name}</title>
        ${STYLESHEET}
      </head>
      <body>
        <table class="header">
          <tr>
            <td class="organisation">${config.tenant.name}</td>
            <td class="end">${content.name}</td>
          </tr>
        </table>
        <h1>${content.title}</h1>
        <div>${content.chips}</div>
        <div class="summary">
          <table>
            <tr>
              ${content.summaryFields.map(renderSummaryField)}
            </tr>
          </table>
        </div>
        ${warnings.map((warning) => html`<p class="warning">${warning}</p>`)} ${content.sections}
        <footer>${footerText} ${context.footnote}</footer>
      </body>
    </html>`;
}
