/** A4, in points. */
export const PAGE_SIZE = { width: 595, height: 842 };
export const PAGE_MARGIN_POINTS = 42;

/** Chromium, and so Android's WebView, takes its page margins from CSS. */
export const CSS_PAGE_MARGINS = `<style>@page { margin: ${PAGE_MARGIN_POINTS}pt; }</style>`;
