import type { FeedArticle } from '@miqdar/api-contract';
import { tokenizeSearchText } from '@miqdar/text';
import { and, or, sql, type Column, type SQL } from 'drizzle-orm';

const HTML_TAG_OR_ENTITY = /<[^<>]*>|&#?\w+;/g;
const LATIN_OR_NUMERIC_TOKEN = /^[a-z0-9]/;

/** A reader and an article often use different words for a low, a high or ketones. */
const SYNONYM_GROUPS = ['هبوط انخفاض منخفض', 'ارتفاع مرتفع', 'أسيتون كيتون'].map(
  tokenizeSearchText,
);

type ArticleSearchFields = { titleSearchText: string; fullSearchText: string; wordCount: number };

/** Joins the distinct `tokens`, each after a space that marks the start of a word. */
function joinTokens(tokens: string[]): string {
  return ` ${[...new Set(tokens)].join(' ')}`;
}

export function createSearchFields({ title, body }: FeedArticle): ArticleSearchFields {
  const titleSearchText = joinTokens(tokenizeSearchText(title));
  const bodyTokens = tokenizeSearchText(body.replace(HTML_TAG_OR_ENTITY, ' '));
  return {
    titleSearchText,
    fullSearchText: titleSearchText + joinTokens(bodyTokens),
    wordCount: bodyTokens.length,
  };
}

/** Matches rows that hold every word of `query`, or returns undefined when it has none. */
export function matchQuery(column: Column, query: string): SQL | undefined {
  const conditions = tokenizeSearchText(query).map((token) => {
    const synonyms = SYNONYM_GROUPS.find((group) => group.includes(token)) ?? [token];
    return or(...synonyms.map((synonym) => matchToken(column, synonym)));
  });
  return and(...conditions);
}

/**
 * A Latin token must start a word, so that "low" skips "follow". An Arabic token matches anywhere
 * in one, because conjunctions and prepositions attach to the front.
 */
function matchToken(column: Column, token: string): SQL {
  const substring = LATIN_OR_NUMERIC_TOKEN.test(token) ? joinTokens([token]) : token;
  // GLOB scans faster than instr, and a token holds none of its wildcards.
  const pattern = `*${substring}*`;
  return sql`${column} glob ${pattern}`;
}
