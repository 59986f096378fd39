import type { FastifyRequest } from 'fastify';
import { fileTypeFromFile } from 'file-type/node';
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { VideoRow } from '../../database/schema';
import { MEDIA_PATH_PREFIX } from '../../feed/media-url';
import type { ConsoleConfig } from '../console-config';
import type { ConsoleContext } from '../console-context';
import { BYTES_PER_MEGABYTE } from '../http/forms';
import { isMediaReferenced } from './video-queries';

export type Upload = {
  temporaryPath: string;
  /** Detected from the content; the name and type that the browser sent are ignored. */
  extension: string;
  /** The name that storeUploads gives the file. */
  fileName: string;
  /** Infinity if the file was truncated at the size limit. */
  byteCount: number;
};

/** Uploads by field name. */
export type Uploads = Partial<Record<string, Upload>>;

const FILE_FIELD_NAMES = ['videoFile', 'thumbnailFile'];

export function isUploadedMedia(url: string | null | undefined): url is string {
  return url?.startsWith(MEDIA_PATH_PREFIX) ?? false;
}

async function receiveParts(
  request: FastifyRequest,
  directory: string,
  maxFileBytes: number,
): Promise<Uploads> {
  const fields: Record<string, unknown> = {};
  const uploads: Uploads = {};
  request.body = fields;

  const limits = { fileSize: maxFileBytes, files: FILE_FIELD_NAMES.length, fields: 20 };
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
      continue;
    }
    const fileId = randomUUID();
    const temporaryPath = join(directory, fileId);
    const output = createWriteStream(temporaryPath);
    await pipeline(part.file, output);
    if (!part.filename || !FILE_FIELD_NAMES.includes(part.fieldname)) continue;

    const extension = (await fileTypeFromFile(temporaryPath))?.ext.replace('m4v', 'mp4') ?? '';
    uploads[part.fieldname] = {
      temporaryPath,
      extension,
      fileName: `${fileId}.${extension}`,
      byteCount: part.file.truncated ? Infinity : output.bytesWritten,
    };
  }
  return uploads;
}

/**
 * Streams the files of the request to disk and sets request.body to its text fields. Files that the
 * callback does not pass to storeUploads are deleted.
 */
export async function withUploads<Result>(
  request: FastifyRequest,
  config: ConsoleConfig,
  callback: (uploads: Uploads) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) return callback({});

  // Inside mediaDirectory, so that a rename is atomic. The API serves no name with a leading dot.
  const directory = await mkdtemp(join(config.mediaDirectory, '.upload-'));
  try {
    const maxFileBytes = config.maxVideoMegabytes * BYTES_PER_MEGABYTE;
    return await callback(await receiveParts(request, directory, maxFileBytes));
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

export async function storeUploads(uploads: Uploads, mediaDirectory: string): Promise<void> {
  for (const upload of Object.values(uploads)) {
    if (upload) await rename(upload.temporaryPath, join(mediaDirectory, upload.fileName));
  }
}

/** Deletes the files of a changed or deleted video, unless a stored video still uses them. */
export async function deleteUnreferencedMedia(
  { database, config }: ConsoleContext,
  previousVideo: VideoRow,
): Promise<void> {
  for (const mediaPath of [previousVideo.url, previousVideo.thumbUrl].filter(isUploadedMedia)) {
    if (!(await isMediaReferenced(database, mediaPath))) {
      await rm(join(config.mediaDirectory, basename(mediaPath)), { force: true });
    }
  }
}
