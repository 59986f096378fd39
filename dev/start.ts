import type { FastifyInstance } from 'fastify';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createApp } from '../apps/backend/src/app';
import { loadConfig, type Environment } from '../apps/backend/src/config';
import { withDatabase } from '../apps/backend/src/database/connection';
import { onShutdownSignal, runMain } from '../apps/backend/src/process';
import { allowBrowserAccess } from './api/browser-access';
import { createDatabase } from './api/create-database';
import { loadDevConfig, type DevConfig } from './api/dev-config';
import { seedSampleContent } from './api/seed-sample-content';
import { createStubApi } from './api/stub-api';

const DEV_DATABASE_NAME = 'miqdar_dev';
const DEV_MEDIA_DIRECTORY = join(__dirname, 'uploads');
const CONSOLE_ENTRY_PATH = join(__dirname, '../apps/backend/src/console/main.ts');

type DevApi = {
  app: FastifyInstance;
  description: string;
  /** Null when there is no database for the console to work on. */
  consoleEnvironment: Environment | null;
};

async function createDevApi({ databaseServerUrl, stubOptions }: DevConfig): Promise<DevApi> {
  if (databaseServerUrl === null) {
    return {
      app: await createStubApi(stubOptions),
      description: `stub, FEED_STUB=${stubOptions.feedMode}; set DATABASE_URL for the real backend`,
      consoleEnvironment: null,
    };
  }

  const databaseUrl = await createDatabase(databaseServerUrl, DEV_DATABASE_NAME);
  await withDatabase(databaseUrl, (database) => seedSampleContent(database, DEV_MEDIA_DIRECTORY));
  const environment = {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: DEV_MEDIA_DIRECTORY,
    LOG_LEVEL: 'error',
  };
  const app = await createApp(loadConfig(environment));
  await allowBrowserAccess(app);
  return {
    app,
    description: `real backend, database ${DEV_DATABASE_NAME}`,
    consoleEnvironment: environment,
  };
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('LAN=1 needs a network interface with an IPv4 address');
  return lanInterface.address;
}

function spawnConsole(environment: Environment): ChildProcess {
  return spawn(process.execPath, ['--import', 'tsx', CONSOLE_ENTRY_PATH], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function spawnExpo(config: DevConfig, apiUrl: string): ChildProcess {
  const hostFlag = config.isLanEnabled ? '--lan' : '--localhost';
  return spawn('expo', ['start', hostFlag, '--port', String(config.appPort)], {
    cwd: join(__dirname, 'app'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: config.isLanEnabled ? undefined : '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_DEMO_DATA: config.hasDemoData ? '1' : undefined,
    },
    stdio: 'inherit',
  });
}

/** Resolves when all children have exited. A signal, or the exit of one, stops the others. */
async function superviseChildren(children: ChildProcess[]): Promise<void> {
  const exits = children.map((child) => once(child, 'exit'));
  const signal = new Promise<[number]>((resolve) => onShutdownSignal(async () => resolve([0])));
  try {
    const [exitCode] = await Promise.race([signal, ...exits]);
    process.exitCode = exitCode ?? 0;
  } finally {
    for (const child of children) child.kill();
    await Promise.allSettled(exits);
  }
}

runMain(async () => {
  const config = loadDevConfig(process.env);
  const lanAddress = config.isLanEnabled ? (config.lanAddress ?? findLanAddress()) : null;
  const { app, description, consoleEnvironment } = await createDevApi(config);
  const apiUrl = await app.listen({ host: lanAddress ?? '127.0.0.1', port: config.port });

  console.log(`API: ${apiUrl} (${description})`);
  console.log(`App: http://localhost:${config.appPort} (browser preview)`);
  console.log(
    lanAddress
      ? `Phone: http://${lanAddress}:${config.appPort} (open it in the development build)`
      : 'Phone: set LAN=1 to serve a development build on the local network',
  );

  const children = [spawnExpo(config, apiUrl)];
  if (consoleEnvironment) children.push(spawnConsole(consoleEnvironment));
  await superviseChildren(children);
  app.server.closeAllConnections();
  await app.close();
});
