import Fastify, { type FastifyInstance } from 'fastify';
import { setTimeout as delay } from 'node:timers/promises';
import { mediaRoutes } from '../../apps/backend/src/feed/media-routes';
import { resolveMediaUrl } from '../../apps/backend/src/feed/media-url';
import { sendError } from '../../apps/backend/src/http/errors';
import { createFakeInbox } from '../../test/api/fake-inbox';
import { allowBrowserAccess } from './browser-access';
import { loadSampleFeed, SAMPLE_MEDIA_DIRECTORY } from './sample-content';

export const FEED_STUB_MODES = ['fixed', 'delayed', 'error'] as const;

export type StubApiOptions = {
  feedMode: (typeof FEED_STUB_MODES)[number];
  /** Applies when feedMode is "delayed". */
  feedDelayMs: number;
  replyDelayMs: number;
};

const ARABIC_LETTER = /\p{Script=Arabic}/u;
const SAMPLE_REPLIES = {
  ar: 'شكرًا على سؤالك. ننصح بتسجيل القراءات والوجبات لبضعة أيام وعرضها على طبيب طفلك، فهو من يقرر أي تغيير في الجرعات.',
  en: 'Thank you for your question. Log the readings and meals for a few days and show them to your child’s doctor, who decides on any change of dose.',
};

async function stubFeedRoutes(app: FastifyInstance, options: StubApiOptions): Promise<void> {
  const feed = loadSampleFeed();

  app.get('/feed', async (request, reply) => {
    if (options.feedMode === 'error') return sendError(reply, 500, 'FEED_STUB is "error"');
    if (options.feedMode === 'delayed') await delay(options.feedDelayMs, null, { ref: false });

    const origin = `http://${request.host}`;
    const videos = feed.videos.map((video) => ({
      ...video,
      url: resolveMediaUrl(video.url, origin),
      thumbUrl: resolveMediaUrl(video.thumbUrl, origin),
    }));
    return { ...feed, videos };
  });
}

async function fakeInboxRoutes(app: FastifyInstance, options: StubApiOptions): Promise<void> {
  const inbox = createFakeInbox();
  const scheduledServerIds = new Set<string>();

  function scheduleReplies(): void {
    for (const { serverId, body } of inbox.messages) {
      if (scheduledServerIds.has(serverId)) continue;
      scheduledServerIds.add(serverId);
      const reply = SAMPLE_REPLIES[ARABIC_LETTER.test(body) ? 'ar' : 'en'];
      void delay(options.replyDelayMs, null, { ref: false }).then(() =>
        inbox.setReply(serverId, reply),
      );
    }
  }

  // The fake reads the request stream and writes the response itself.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', async () => undefined);

  for (const url of ['/messages', '/messages/:serverId', '/registrations']) {
    app.all(url, async (request, reply) => {
      reply.hijack();
      reply.raw.setHeader('access-control-allow-origin', '*');
      await inbox.handleRequest(request.raw, reply.raw);
      scheduleReplies();
    });
  }
}

/** Creates an API that needs no database. Its inbox is in memory and answers every message. */
export async function createStubApi(options: StubApiOptions): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true });
  await allowBrowserAccess(app);
  await app.register(stubFeedRoutes, options);
  await app.register(fakeInboxRoutes, options);
  await app.register(mediaRoutes, { mediaDirectory: SAMPLE_MEDIA_DIRECTORY });
  return app;
}
