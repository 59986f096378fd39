import { ARTICLE_HTML_TAGS } from '@miqdar/api-contract';
import MarkdownIt from 'markdown-it';
import sanitizeHtml from 'sanitize-html';

// The app renders none of the disabled constructs. Stripping their tags instead could change the
// meaning: struck-out text would read as advice, and table cells would run together.
const markdown = new MarkdownIt({ html: false, breaks: true, linkify: true }).disable([
  'backticks',
  'code',
  'fence',
  'image',
  'strikethrough',
  'table',
]);
markdown.validateLink = (url) => /^https?:\/\//i.test(url);

const SANITIZE_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [...ARTICLE_HTML_TAGS],
  allowedAttributes: { a: ['href'], ol: ['start'] },
  allowedSchemes: ['http', 'https'],
  allowProtocolRelative: false,
  transformTags: { h1: 'h2', h4: 'h3', h5: 'h3', h6: 'h3' },
};

/** HTML in the source stays text, so "<70 mg/dL" is shown as typed. */
export function renderArticleHtml(bodyMarkdown: string): string {
  return sanitizeHtml(markdown.render(bodyMarkdown), SANITIZE_OPTIONS).trim();
}
