import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { connectDatabase } from '../database/connection';
import type { ConsoleConfig } from './console-config';
import { createConsoleServer } from './console-server';

export type RunningConsole = {
  /** The link that grants access. Its token is valid until the console stops. */
  accessUrl: string;
  close: () => Promise<void>;
};

const LOOPBACK_ADDRESS = '127.0.0.1';

export async function startConsole(config: ConsoleConfig): Promise<RunningConsole> {
  await mkdir(config.mediaDirectory, { recursive: true });
  const accessToken = randomBytes(32).toString('hex');
  const connection = connectDatabase(config.databaseUrl);
  const server = await createConsoleServer({ database: connection.database, config }, accessToken);
  server.addHook('onClose', connection.close);

  const origin = await server.listen({ host: LOOPBACK_ADDRESS, port: config.port });
  return { accessUrl: `${origin}/?token=${accessToken}`, close: () => server.close() };
}
