import { runMain } from '../../apps/backend/src/process';
import { loadDevConfig } from './dev-config';
import { createStubApi } from './stub-api';

runMain(async () => {
  const { port, stubOptions } = loadDevConfig(process.env);
  const app = await createStubApi(stubOptions);
  const url = await app.listen({ host: '127.0.0.1', port });
  console.log(`Stub API (FEED_STUB=${stubOptions.feedMode}): ${url}`);
});
