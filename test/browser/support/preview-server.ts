import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const DEV_APP_DIRECTORY = join(process.cwd(), 'dev/app');

export type PreviewServer = { url: string; close: () => Promise<void> };

/** Exports and serves the browser preview, unless PREVIEW_URL names one that already runs. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} };

  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: join(DEV_APP_DIRECTORY, 'dist') });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
