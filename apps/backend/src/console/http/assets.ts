import fastifyStatic from '@fastify/static';
import { logoPaths, palettes } from '@miqdar/design-tokens';
import type { FastifyInstance } from 'fastify';
import { dirname, join } from 'node:path';
import { MEDIA_PATH_PREFIX } from '../../feed/media-url';
import { createStylesheet } from './stylesheet';

const STYLE_FILE_NAMES = [
  'base',
  'layout',
  'components',
  'forms',
  'lists',
  'tables',
  'videos',
  'article-editor',
];
const FONT_NAMES = ['ibm-plex-sans-arabic', 'inter', 'ibm-plex-mono'];
const FONT_WEIGHTS = [400, 600, 700];

export const FONT_STYLESHEET_URLS = FONT_NAMES.flatMap((fontName) =>
  FONT_WEIGHTS.map((weight) => `/assets/fonts/${fontName}/${weight}.css`),
);

const FAVICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="2 2 20 20">
  <path d="${logoPaths.drop}" fill="${palettes.light.brandGradientStart}"/>
  <path d="${logoPaths.graduations}" stroke="${palettes.light.onBrand}" stroke-width="1.5" stroke-linecap="round"/>
</svg>`;

export async function registerAssets(
  server: FastifyInstance,
  mediaDirectory: string,
): Promise<void> {
  const stylesheet = createStylesheet(STYLE_FILE_NAMES);
  server.get('/assets/console.css', (_request, reply) => reply.type('text/css').send(stylesheet));
  server.get('/assets/favicon.svg', (_request, reply) =>
    reply.type('image/svg+xml').send(FAVICON_SVG),
  );

  const directories = [
    { prefix: '/assets/scripts/', root: join(__dirname, '../scripts') },
    { prefix: MEDIA_PATH_PREFIX, root: mediaDirectory },
    ...FONT_NAMES.map((fontName) => ({
      prefix: `/assets/fonts/${fontName}/`,
      root: dirname(require.resolve(`@fontsource/${fontName}/400.css`)),
      maxAge: '1d',
    })),
  ];
  for (const directory of directories) {
    await server.register(fastifyStatic, { ...directory, decorateReply: false });
  }
}
