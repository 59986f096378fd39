import { test as baseTest } from 'vitest';
import { startBackend } from '../start-backend';
import { createConsoleClient } from './console-client';
import { startTestConsole } from './start-test-console';

/** Gives each test the API and the console on a new database. */
export const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructured first parameter.
  .extend('backend', async ({}, { onCleanup }) => {
    const backend = await startBackend();
    onCleanup(backend.close);
    return backend;
  })
  .extend('accessUrl', async ({ backend }, { onCleanup }) => {
    const { accessUrl, close } = await startTestConsole(backend);
    onCleanup(close);
    return accessUrl;
  })
  .extend('client', ({ accessUrl }) => createConsoleClient(accessUrl));
