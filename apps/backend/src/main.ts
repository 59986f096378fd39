import { setTimeout as delay } from 'node:timers/promises';
import { createApp } from './app';
import { loadConfig } from './config';
import { onShutdownSignal, runMain } from './process';

const SHUTDOWN_TIMEOUT_MS = 8000;

runMain(async () => {
  const config = loadConfig(process.env);
  const app = await createApp(config);

  onShutdownSignal(async () => {
    // A paused video keeps its response open indefinitely.
    void delay(SHUTDOWN_TIMEOUT_MS, null, { ref: false }).then(() =>
      app.server.closeAllConnections(),
    );
    await app.close();
    app.log.info('Server closed');
  });
  await app.listen({ host: config.host, port: config.port });
});
