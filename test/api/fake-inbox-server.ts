import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFakeInbox, type FakeInbox } from './fake-inbox';

export type FakeInboxServer = FakeInbox & { url: string; close: () => Promise<void> };

/** Serves a fake inbox on a free loopback port. It uses node:http so that Jest can load it too. */
export async function startFakeInboxServer(): Promise<FakeInboxServer> {
  const inbox = createFakeInbox();
  const server = createServer(inbox.handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    ...inbox,
    url: `http://127.0.0.1:${port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
