import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

export type DatabaseProxy = {
  databaseUrl: string;
  /** False closes every connection and each new one, as a stopped server does. */
  setAvailable: (isAvailable: boolean) => void;
  close: () => void;
};

/** Lets a test interrupt PostgreSQL for one client without restarting a shared server. */
export async function startDatabaseProxy(upstreamUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new Client(upstreamUrl);
  const upstream = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isAccepting = true;

  const server = createServer((socket) => {
    sockets.add(socket);
    if (isAccepting) pipeline(socket, connect(upstream), socket, () => sockets.delete(socket));
    else socket.destroy();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const proxyUrl = new URL(upstreamUrl);
  proxyUrl.searchParams.set('host', '127.0.0.1');
  proxyUrl.searchParams.set('port', String((server.address() as AddressInfo).port));

  return {
    databaseUrl: proxyUrl.href,
    setAvailable: (isAvailable) => {
      isAccepting = isAvailable;
      if (!isAvailable) for (const socket of sockets) socket.destroy();
    },
    close: () => {
      server.close();
    },
  };
}
