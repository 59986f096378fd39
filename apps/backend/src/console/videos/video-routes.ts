import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { VideoRow } from '../../database/schema';
import {
  createVideo,
  deleteVideo,
  publishVideo,
  unpublishVideo,
  updateVideo,
  type VideoInput,
} from '../../feed/videos';
import type { ConsoleContext } from '../console-context';
import { readTextFields, type FormErrors } from '../http/forms';
import { readId, requireFound } from '../http/not-found';
import { redirectWithNotice } from '../http/rendering';
import { formatDuration } from './duration';
import { deleteUnreferencedMedia, storeUploads, withUploads, type Uploads } from './media-files';
import {
  getVideoValues,
  MAX_THUMBNAIL_MEGABYTES,
  validateVideoForm,
  VIDEO_FIELD_NAMES,
  type VideoValues,
} from './video-form';
import { findVideo, listVideos } from './video-queries';

type EditorState = { video?: VideoRow; values: VideoValues; errors?: FormErrors };

export function registerVideoRoutes(server: FastifyInstance, context: ConsoleContext): void {
  const { database, config } = context;
  const { maxVideoMegabytes } = config;

  function renderEditor(reply: FastifyReply, state: EditorState): FastifyReply {
    const limits = { maxVideoMegabytes, maxThumbnailMegabytes: MAX_THUMBNAIL_MEGABYTES };
    return reply.view('videos/editor', { ...state, ...limits });
  }

  /** Stores the files before the commit, so the feed never names a missing file. */
  function saveVideo(input: VideoInput, uploads: Uploads, video?: VideoRow): Promise<void> {
    return database.transaction(async (transaction) => {
      if (video) await updateVideo(transaction, video.id, input);
      else await createVideo(transaction, input);
      await storeUploads(uploads, config.mediaDirectory);
    });
  }

  async function submitEditor(
    request: FastifyRequest,
    reply: FastifyReply,
    video?: VideoRow,
  ): Promise<FastifyReply> {
    const { strings } = request;
    const rejection = await withUploads(request, config, async (uploads) => {
      const values = readTextFields(request.body, VIDEO_FIELD_NAMES);
      const form = validateVideoForm(values, uploads, { strings, maxVideoMegabytes, video });
      if (form.kind === 'invalid') return { values, errors: form.errors };

      await saveVideo(form.data, uploads, video);
      return null;
    });
    if (rejection) return renderEditor(reply.code(422), { video, ...rejection });

    if (video) await deleteUnreferencedMedia(context, video);
    return redirectWithNotice(reply, '/videos', video ? 'saved' : 'published');
  }

  async function getVideo(request: FastifyRequest): Promise<VideoRow> {
    return requireFound(await findVideo(database, readId(request)));
  }

  server.get('/videos', async (request, reply) => {
    const { page } = readTextFields(request.query, ['page']);
    return reply.view('videos/list', { ...(await listVideos(database, page)), formatDuration });
  });

  server.get('/videos/new', ({ language }, reply) =>
    renderEditor(reply, { values: { title: '', language, url: '', duration: '' } }),
  );

  server.post('/videos/new', (request, reply) => submitEditor(request, reply));

  server.get('/videos/:id', async (request, reply) => {
    const video = await getVideo(request);
    return renderEditor(reply, { video, values: getVideoValues(video) });
  });

  server.post('/videos/:id', async (request, reply) =>
    submitEditor(request, reply, await getVideo(request)),
  );

  server.post('/videos/:id/publish', async (request, reply) => {
    requireFound(await publishVideo(database, readId(request)));
    return redirectWithNotice(reply, '/videos', 'published');
  });

  server.post('/videos/:id/unpublish', async (request, reply) => {
    requireFound(await unpublishVideo(database, readId(request)));
    return redirectWithNotice(reply, '/videos', 'unpublished');
  });

  server.post('/videos/:id/delete', async (request, reply) => {
    const video = await getVideo(request);
    await deleteVideo(database, video.id);
    await deleteUnreferencedMedia(context, video);
    return redirectWithNotice(reply, '/videos', 'deleted');
  });
}
