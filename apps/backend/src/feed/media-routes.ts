import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { mkdir } from 'node:fs/promises';
import { MEDIA_PATH_PREFIX } from './media-url';

const MEDIA_FILE_EXTENSION = /\.(mp4|jpe?g|png|webp)$/i;

export const mediaRoutes: FastifyPluginAsync<{ mediaDirectory: string }> = async (
  app,
  { mediaDirectory },
) => {
  await mkdir(mediaDirectory, { recursive: true });
  await app.register(fastifyStatic, {
    root: mediaDirectory,
    prefix: MEDIA_PATH_PREFIX,
    allowedPath: (path) => MEDIA_FILE_EXTENSION.test(path),
    dotfiles: 'ignore',
    index: false,
    // Each upload gets a new file name, so the content of a name never changes.
    immutable: true,
    maxAge: '30d',
  });
};
