import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApp } from '../../apps/backend/src/app';
import { loadConfig, type Config, type Environment } from '../../apps/backend/src/config';
import type { Database } from '../../apps/backend/src/database/connection';
import { allowBrowserAccess } from '../../dev/api/browser-access';
import { seedSampleContent } from '../../dev/api/seed-sample-content';
import { createTestDatabase } from './test-database';

export type BackendOptions = {
  /** Publishes the seed articles, the sample videos and the sample meter link. */
  hasSampleContent?: boolean;
  environment?: Environment;
};

export type TestBackend = {
  url: string;
  config: Config;
  /** A separate connection pool on the backend's database. */
  database: Database;
  logLines: string[];
  close: () => Promise<void>;
};

/** Starts the real backend on a free loopback port, with its own database and media directory. */
export async function startBackend({
  hasSampleContent = false,
  environment,
}: BackendOptions = {}): Promise<TestBackend> {
  const { database, databaseUrl, drop } = await createTestDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'miqdar-media-'));
  if (hasSampleContent) await seedSampleContent(database, mediaDirectory);

  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    ...environment,
  });
  const logLines: string[] = [];
  const app = await createApp(config, { write: (line) => logLines.push(line) });
  await allowBrowserAccess(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    config,
    database,
    logLines,
    close: async () => {
      app.server.closeAllConnections();
      await app.close();
      await drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
