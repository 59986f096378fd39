import view from '@fastify/view';
import { CONTENT_LANGUAGES, type ContentLanguage } from '@miqdar/api-contract';
import { iconPaths, logoPaths } from '@miqdar/design-tokens';
import { Eta } from 'eta';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { join } from 'node:path';
import { STRINGS, type Strings } from '../i18n';
import { createDateFormatters, DATE_LOCALES } from '../zoned-time';
import { FONT_STYLESHEET_URLS } from './assets';
import { findOption, readTextFields } from './forms';

declare module 'fastify' {
  interface FastifyRequest {
    language: ContentLanguage;
    readonly strings: Strings;
  }
  interface FastifyReply {
    locals: object | null;
  }
}

export type NoticeName = keyof Strings['notices'];
type QueryChanges = Record<string, string | number>;

const THEMES = ['light', 'dark'] as const;
const NOTICE_NAMES = Object.keys(STRINGS.en.notices) as NoticeName[];
const SINGLE_USE_PARAMETERS = { notice: '', locale: '', theme: '' };
const PREFERENCE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

/** A query parameter changes the preference, and a cookie keeps it. */
function resolvePreference<Value extends string>(
  reply: FastifyReply,
  name: 'locale' | 'theme',
  options: readonly Value[],
): Value | undefined {
  const cookieName = `miqdar_${name}`;
  const requestedValue = findOption(options, readTextFields(reply.request.query, [name])[name]);
  if (!requestedValue) return findOption(options, reply.request.cookies[cookieName]);

  reply.setCookie(cookieName, requestedValue, { path: '/', maxAge: PREFERENCE_MAX_AGE_SECONDS });
  return requestedValue;
}

function getBrowserLanguage(request: FastifyRequest): ContentLanguage {
  const acceptedLanguages = request.headers['accept-language'] ?? '';
  return acceptedLanguages.startsWith('en') && !/\bar\b/.test(acceptedLanguages) ? 'en' : 'ar';
}

/** Returns the query string of the request with changes applied. An empty value is omitted. */
function changeQuery(request: FastifyRequest, changes: QueryChanges): string {
  const parameters = { ...(request.query as QueryChanges), ...SINGLE_USE_PARAMETERS, ...changes };
  const entries = Object.entries(parameters).filter(([, value]) => value !== '');
  return `?${new URLSearchParams(entries.map(([name, value]) => [name, String(value)]))}`;
}

export function redirectWithNotice(
  reply: FastifyReply,
  path: string,
  noticeName: NoticeName,
): FastifyReply {
  return reply.redirect(`${path}${path.includes('?') ? '&' : '?'}notice=${noticeName}`, 303);
}

export async function registerRendering(server: FastifyInstance, timeZone: string): Promise<void> {
  await server.register(view, {
    engine: { eta: new Eta({ functionHeader: 'const { strings } = it;' }) },
    root: join(__dirname, '../views'),
    production: true,
    defaultContext: { iconPaths, logoPaths, timeZone, fontStylesheetUrls: FONT_STYLESHEET_URLS },
  });
  const dateFormatters = {
    ar: createDateFormatters('ar', timeZone),
    en: createDateFormatters('en', timeZone),
  };

  server.decorateRequest('language', 'ar');
  server.decorateRequest('strings', {
    getter() {
      return STRINGS[this.language];
    },
  });
  server.addHook('onRequest', async (request, reply) => {
    request.language =
      resolvePreference(reply, 'locale', CONTENT_LANGUAGES) ?? getBrowserLanguage(request);
    const { notice } = readTextFields(request.query, ['notice']);
    reply.header('Cache-Control', 'no-store');
    reply.locals = {
      ...dateFormatters[request.language],
      dateLocale: DATE_LOCALES[request.language],
      strings: request.strings,
      language: request.language,
      theme: resolvePreference(reply, 'theme', THEMES) ?? 'system',
      section: request.routeOptions.url?.split('/')[1],
      noticeName: request.method === 'GET' ? findOption(NOTICE_NAMES, notice) : undefined,
      changeQuery: (changes: QueryChanges) => changeQuery(request, changes),
      errors: {},
    };
  });
}
