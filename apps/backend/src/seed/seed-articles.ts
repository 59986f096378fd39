import { CONTENT_LANGUAGES, type ContentLanguage } from '@miqdar/api-contract';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../database/connection';
import { seededArticles } from '../database/schema';
import { createArticle, type ArticleInput } from '../feed/articles';
import { SOURCES } from './sources';
import { TOPICS, type Topic } from './topics';

export type SeedArticle = ArticleInput & { id: string };

const FOOTERS: Record<ContentLanguage, string> = {
  ar: 'هذه معلومات عامة عن السكري من النوع الأول عند الأطفال. خطة طفلكم التي وضعها طبيبه تأتي أولًا دائمًا.\n\n## المصادر',
  en: 'This is general information about type 1 diabetes in children. The plan from your child’s doctor always comes first.\n\n## Sources',
};

/** The first line of an article's file is its title. */
function loadSeedArticle(topic: Topic, language: ContentLanguage): SeedArticle {
  const fileText = readFileSync(
    join(__dirname, 'articles', `${topic.slug}.${language}.md`),
    'utf8',
  );
  const titleEndIndex = fileText.indexOf('\n');
  const sourceList = topic.sourceIds
    .map((sourceId) => `- [${SOURCES[sourceId][language]}](${SOURCES[sourceId].url})`)
    .join('\n');

  return {
    id: `${topic.slug}-${language}`,
    title: fileText.slice('# '.length, titleEndIndex).trim(),
    bodyMarkdown: [fileText.slice(titleEndIndex).trim(), FOOTERS[language], sourceList].join(
      '\n\n',
    ),
    category: topic.category,
    language,
  };
}

export function loadSeedArticles(): SeedArticle[] {
  return TOPICS.flatMap((topic) =>
    CONTENT_LANGUAGES.map((language) => loadSeedArticle(topic, language)),
  );
}

/** Adds as drafts the seed articles that this database never received, and resolves to their ids. */
export function seedArticles(database: Database): Promise<string[]> {
  return database.transaction(async (transaction) => {
    const draftIds: string[] = [];
    for (const { id, ...input } of loadSeedArticles()) {
      const { rowCount } = await transaction
        .insert(seededArticles)
        .values({ id })
        .onConflictDoNothing();
      if (rowCount === 1) draftIds.push(await createArticle(transaction, input, id));
    }
    return draftIds;
  });
}
