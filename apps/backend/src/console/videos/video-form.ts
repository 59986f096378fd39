import { CONTENT_LANGUAGES } from '@miqdar/api-contract';
import { z } from 'zod';
import type { VideoRow } from '../../database/schema';
import { getMediaPath } from '../../feed/media-url';
import type { VideoInput } from '../../feed/videos';
import {
  BYTES_PER_MEGABYTE,
  createRequiredTextSchema,
  validateForm,
  type FormResult,
} from '../http/forms';
import type { Strings } from '../i18n';
import { parseWebUrl } from '../web-url';
import { formatDuration, parseDuration } from './duration';
import { isUploadedMedia, type Upload, type Uploads } from './media-files';
import { findVideoUrlProblem } from './video-url';

export const VIDEO_FIELD_NAMES = ['title', 'language', 'url', 'duration'] as const;
export type VideoValues = Record<(typeof VIDEO_FIELD_NAMES)[number], string>;

type ValidationContext = { strings: Strings; maxVideoMegabytes: number; video?: VideoRow };

export const MAX_THUMBNAIL_MEGABYTES = 2;
const MAX_TITLE_LENGTH = 200;

export function getVideoValues(video: VideoRow): VideoValues {
  return {
    title: video.title,
    language: video.language ?? '',
    url: isUploadedMedia(video.url) ? '' : video.url,
    duration: formatDuration(video.durationSec),
  };
}

/** The output is the media path of the upload. */
function createUploadSchema(
  strings: Strings,
  rules: { extensions: string[]; maxMegabytes: number; typeError: string },
): z.ZodType<string | undefined> {
  return z
    .custom<Upload>()
    .refine(
      (upload) => upload.byteCount <= rules.maxMegabytes * BYTES_PER_MEGABYTE,
      strings.validation.fileTooLarge(rules.maxMegabytes),
    )
    .refine((upload) => rules.extensions.includes(upload.extension), rules.typeError)
    .transform((upload) => getMediaPath(upload.fileName))
    .optional();
}

function findUrlError(url: string, uploads: Uploads, context: ValidationContext): string | null {
  const { video, strings } = context;
  if (uploads.videoFile) {
    return url === '' || url === video?.url ? null : strings.videos.sourceConflict;
  }
  if (url === '') return isUploadedMedia(video?.url) ? null : strings.videos.sourceRequired;

  const problem = findVideoUrlProblem(url);
  return problem && strings.videos.urlProblems[problem];
}

export function validateVideoForm(
  values: VideoValues,
  uploads: Uploads,
  context: ValidationContext,
): FormResult<VideoInput> {
  const { strings, video } = context;
  const { invalidDuration, notMp4, notImage } = strings.videos;
  const schema = z
    .object({
      title: createRequiredTextSchema(strings, MAX_TITLE_LENGTH),
      language: z.enum(CONTENT_LANGUAGES, strings.validation.selectOption),
      duration: z
        .string()
        .transform(parseDuration)
        .pipe(z.number(invalidDuration).positive(invalidDuration)),
      url: z.string().superRefine((url, refinement) => {
        const error = findUrlError(url, uploads, context);
        if (error) refinement.addIssue(error);
      }),
      videoFile: createUploadSchema(strings, {
        extensions: ['mp4'],
        maxMegabytes: context.maxVideoMegabytes,
        typeError: notMp4,
      }),
      thumbnailFile: createUploadSchema(strings, {
        extensions: ['jpg', 'png', 'webp'],
        maxMegabytes: MAX_THUMBNAIL_MEGABYTES,
        typeError: notImage,
      }),
    })
    .transform(({ title, language, duration, url, videoFile, thumbnailFile }) => ({
      title,
      language,
      durationSec: duration,
      url: videoFile ?? parseWebUrl(url)?.href ?? video?.url ?? url,
      thumbUrl: thumbnailFile ?? video?.thumbUrl ?? null,
    }));
  return validateForm(schema, { ...values, ...uploads });
}
