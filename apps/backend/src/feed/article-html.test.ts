import { expect, test } from 'vitest';
import { renderArticleHtml } from './article-html';

test.each([
  ['# Title', '<h2>Title</h2>'],
  ['#### Title', '<h3>Title</h3>'],
  ['**bold** *italic*', '<p><strong>bold</strong> <em>italic</em></p>'],
  ['[link](https://example.com "title")', '<p><a href="https://example.com">link</a></p>'],
  ['3. third', '<ol start="3">\n<li>third</li>\n</ol>'],
  ['first\nsecond', '<p>first<br />\nsecond</p>'],
])('renders %j with the tags that the app supports', (markdown, expectedHtml) => {
  expect(renderArticleHtml(markdown)).toBe(expectedHtml);
});

test('keeps comparison signs as text', () => {
  expect(renderArticleHtml('low <70 and high >180')).toBe('<p>low &lt;70 and high &gt;180</p>');
});

test('keeps HTML as text', () => {
  expect(renderArticleHtml('<script>x</script>')).toBe('<p>&lt;script&gt;x&lt;/script&gt;</p>');
});

test.each(['javascript:void(0)', 'mailto:team@example.com', '/relative'])(
  'makes no link to %s',
  (url) => {
    expect(renderArticleHtml(`[link](${url})`)).not.toContain('<a');
  },
);

test('keeps the marks of a strikethrough, which the app cannot render', () => {
  expect(renderArticleHtml('~~old advice~~')).toBe('<p>~~old advice~~</p>');
});
