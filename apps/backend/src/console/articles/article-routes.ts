import {
  ARTICLE_CATEGORIES,
  CONTENT_LANGUAGES,
  getArticleCategoryName,
} from '@miqdar/api-contract';
import { getArticleCategoryIcon } from '@miqdar/design-tokens';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { articleStatus, type ArticleRow } from '../../database/schema';
import { renderArticleHtml } from '../../feed/article-html';
import { deleteArticle, unpublishArticle } from '../../feed/articles';
import type { ConsoleContext } from '../console-context';
import { findOption, readTextFields, type FormErrors } from '../http/forms';
import { readId, requireFound, requireUuid } from '../http/not-found';
import { redirectWithNotice, type NoticeName } from '../http/rendering';
import { findMessage } from '../inbox/message-queries';
import { convertToLocalTime } from '../zoned-time';
import {
  ARTICLE_FIELD_NAMES,
  suggestPublishTime,
  validateArticleForm,
  type ArticleIntent,
  type ArticleValues,
} from './article-form';
import { findArticle, findLastScheduledTime, listArticles } from './article-queries';
import { createQuestionDraft } from './question-draft';
import { getArticleVersion, saveArticle } from './save-article';

type EditorState = {
  article?: ArticleRow;
  values?: Partial<ArticleValues>;
  errors?: FormErrors;
  isFromQuestion?: boolean;
};

const INTENT_NOTICES: Record<ArticleIntent, NoticeName> = {
  save: 'saved',
  publish: 'published',
  schedule: 'scheduled',
  unschedule: 'unscheduled',
};

export function registerArticleRoutes(server: FastifyInstance, context: ConsoleContext): void {
  const { database } = context;
  const { timeZone } = context.config;

  async function renderEditor(reply: FastifyReply, state: EditorState): Promise<FastifyReply> {
    const { article } = state;
    const language =
      findOption(CONTENT_LANGUAGES, state.values?.language) ??
      article?.language ??
      reply.request.language;
    const publishAt =
      article?.status === 'scheduled' && article.publishedAt
        ? convertToLocalTime(article.publishedAt, timeZone)
        : suggestPublishTime(await findLastScheduledTime(database, language), new Date(), timeZone);
    const values = {
      ...readTextFields(article, ARTICLE_FIELD_NAMES),
      language,
      publishAt: publishAt.toString({ smallestUnit: 'minute' }),
      ...state.values,
    };
    return reply.view('articles/editor', {
      ...state,
      values,
      version: getArticleVersion(article),
      previewHtml: renderArticleHtml(values.bodyMarkdown),
      categoryOptions: ARTICLE_CATEGORIES.map((category) => [
        category,
        getArticleCategoryName(category, reply.request.language),
      ]),
    });
  }

  async function submitEditor(
    request: FastifyRequest,
    reply: FastifyReply,
    article?: ArticleRow,
  ): Promise<FastifyReply> {
    const { strings } = request;
    const values = readTextFields(request.body, ARTICLE_FIELD_NAMES);
    const currentStatus = article?.status ?? 'draft';
    const form = validateArticleForm(values, { strings, timeZone, currentStatus });
    if (form.kind === 'invalid') {
      return renderEditor(reply.code(422), { article, values, errors: form.errors });
    }

    const edited = article && { id: article.id, version: values.version };
    const result = await saveArticle(database, form.data, edited);
    if (result.kind === 'conflict') {
      const errors = { form: strings.validation.editConflict };
      return renderEditor(reply.code(409), { article, values, errors });
    }
    return redirectWithNotice(reply, `/articles/${result.id}`, INTENT_NOTICES[form.data.intent]);
  }

  async function getArticle(request: FastifyRequest): Promise<ArticleRow> {
    return requireFound(await findArticle(database, readId(request)));
  }

  server.get('/articles', async (request, reply) => {
    const query = readTextFields(request.query, ['search', 'status', 'page']);
    const filter = { ...query, status: findOption(articleStatus.enumValues, query.status) };
    const page = await listArticles(database, filter);
    return reply.view('articles/list', {
      filter,
      ...page,
      getArticleCategoryName,
      getArticleCategoryIcon,
    });
  });

  server.get('/articles/new', async (request, reply) => {
    const { messageId } = readTextFields(request.query, ['messageId']);
    if (messageId === '') return renderEditor(reply, {});

    const message = requireFound(await findMessage(database, requireUuid(messageId)));
    return renderEditor(reply, { values: createQuestionDraft(message), isFromQuestion: true });
  });

  server.post('/articles/new', (request, reply) => submitEditor(request, reply));

  server.post('/articles/preview', async (request) => {
    const { bodyMarkdown } = readTextFields(request.body, ['bodyMarkdown']);
    return { html: renderArticleHtml(bodyMarkdown) };
  });

  server.get('/articles/:id', async (request, reply) =>
    renderEditor(reply, { article: await getArticle(request) }),
  );

  server.post('/articles/:id', async (request, reply) =>
    submitEditor(request, reply, await getArticle(request)),
  );

  server.post('/articles/:id/unpublish', async (request, reply) => {
    const { id } = await getArticle(request);
    await unpublishArticle(database, id);
    return redirectWithNotice(reply, `/articles/${id}`, 'unpublished');
  });

  server.post('/articles/:id/delete', async (request, reply) => {
    await deleteArticle(database, readId(request));
    return redirectWithNotice(reply, '/articles', 'deleted');
  });
}
