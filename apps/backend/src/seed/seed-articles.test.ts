import { describe, expect, test } from 'vitest';
import { renderArticleHtml } from '../feed/article-html';
import { loadSeedArticles } from './seed-articles';
import { TOPICS } from './topics';

const articles = loadSeedArticles();

function getFigures(articleId: string): string[] {
  const article = articles.find(({ id }) => id === articleId);
  // Arabic spells out the number in "type 1".
  return article?.bodyMarkdown.replaceAll('type 1', '').match(/\d+(\.\d+)?/g) ?? [];
}

test.each(TOPICS)('$slug has the same figures in Arabic and English', ({ slug }) => {
  expect(getFigures(`${slug}-en`)).not.toEqual([]);
  expect(getFigures(`${slug}-ar`)).toEqual(getFigures(`${slug}-en`));
});

describe.each(articles)('$id', ({ bodyMarkdown }) => {
  test('gives each mg/dL value in mmol/L too', () => {
    const lines = bodyMarkdown.split('\n').filter((line) => /mg\/dL|ملغ\/دل/.test(line));

    expect(lines.filter((line) => !/mmol\/L|مليمول\/ل/.test(line))).toEqual([]);
  });

  test('ends with links to its sources', () => {
    expect(renderArticleHtml(bodyMarkdown)).toMatch(/<li><a href="http.+<\/a><\/li>\n<\/ul>$/);
  });

  test('renders without leftover Markdown', () => {
    expect(renderArticleHtml(bodyMarkdown)).not.toMatch(/[*#[\]]/);
  });
});
