import { logoPaths, palettes } from '@miqdar/design-tokens';
import Mustache from 'mustache';
import { PDF_PAGE, type PrintFontUrls } from '../../services/files';
import type { DocumentContext } from './document-context';

export const PRINT_COLORS = palettes.light;

const CSS_PIXELS_PER_POINT = 96 / 72;

/** WebKit shrinks a wider page to fit, so a fixed width gives iOS the layout that Android has. */
export const CONTENT_WIDTH_PX = Math.floor(
  (PDF_PAGE.width - 2 * PDF_PAGE.margin) * CSS_PIXELS_PER_POINT,
);

const BASE_CSS = `
/* iOS alone supports this property, and takes its margins from the file service. */
@supports not (-webkit-touch-callout: none) {
  @page { size: ${PDF_PAGE.width}pt ${PDF_PAGE.height}pt; margin: ${PDF_PAGE.margin}pt; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${CONTENT_WIDTH_PX}px; font-family: Document, sans-serif; line-height: 1.4; color: ${PRINT_COLORS.text}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { text-align: start; }
tr, .unbroken { break-inside: avoid; }
header { display: flex; align-items: center; gap: 10px; padding-bottom: 6px; border-bottom: 2px solid ${PRINT_COLORS.brand}; }
header svg { flex: none; }
.identity { flex: 1; min-width: 0; }
.identity p { font-size: 14px; font-weight: 700; color: ${PRINT_COLORS.brand}; }
h1 { font-size: 26px; line-height: 1.25; overflow-wrap: anywhere; }
.details { text-align: end; font-size: 12px; }
.details b { display: block; font-size: 15px; }
.blank { display: block; height: 32px; max-width: 300px; border-bottom: 1px dotted; font-size: 13px; font-weight: 400; line-height: 40px; }
`;

const HEADER_TEMPLATE = `
<header>
  <svg width="46" height="46" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${logoPaths.drop}" fill="${PRINT_COLORS.brand}"/>
    <path d="${logoPaths.graduations}" stroke="${PRINT_COLORS.onBrand}" stroke-width="1.4" stroke-linecap="round"/>
  </svg>
  <div class="identity">
    <p>{{header.title}}</p>
    <h1><bdi>{{personName}}</bdi>{{^personName}}<span class="blank">{{nameLabel}}</span>{{/personName}}</h1>
  </div>
  <p class="details"><b>{{header.primaryDetail}}</b>{{header.secondaryDetail}}</p>
</header>`;

const DOCUMENT_TEMPLATE = `<!DOCTYPE html>
<html lang="{{language}}" dir="{{direction}}">
<head>
<meta charset="utf-8">
<title>{{header.title}} {{personName}}</title>
<style>
@font-face { font-family: Document; font-weight: 400; font-display: swap; src: url("{{{fontUrls.regular}}}"); }
@font-face { font-family: Document; font-weight: 700; font-display: swap; src: url("{{{fontUrls.bold}}}"); }
{{{css}}}
</style>
</head>
<body>{{> body}}</body>
</html>`;

export type DocumentHeader = { title: string; primaryDetail: string; secondaryDetail: string };

/** A `template` is Mustache, which escapes every value of `view`; `{{> header}}` draws the header. */
export type PrintContent = { template: string; css: string; view: { header: DocumentHeader } };

export function renderPrintDocument(
  { template, css, view }: PrintContent,
  { language, isRtl, t, profile }: DocumentContext,
  fontUrls: PrintFontUrls,
): string {
  const documentView = {
    ...view,
    language,
    direction: isRtl ? 'rtl' : 'ltr',
    fontUrls,
    css: BASE_CSS + css,
    personName: profile.name,
    nameLabel: t('profile.name.label'),
  };
  return Mustache.render(DOCUMENT_TEMPLATE, documentView, {
    body: template,
    header: HEADER_TEMPLATE,
  });
}
