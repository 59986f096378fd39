import { expect, onTestFinished, test } from 'vitest';
import { messages } from '../../apps/backend/src/database/schema';
import { startBackend } from '../api/start-backend';
import { openApp } from './support/open-app';

test('acceptance check 9: a question sent offline is Pending, then Sent once back online', async () => {
  const backend = await startBackend();
  onTestFinished(backend.close);
  const page = await openApp({ apiUrl: backend.url });
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Contact' }).click();
  await page.getByLabel('Your name').fill('Mona');
  await page.getByLabel('Your question').fill('When do I test after sport?');
  await page.getByRole('button', { name: 'Send' }).click();

  await page.getByText('Pending', { exact: true }).waitFor();
  expect(await backend.database.select().from(messages)).toEqual([]);

  await page.context().setOffline(false);

  await page.getByText('Sent', { exact: true }).waitFor();
  expect(await backend.database.select().from(messages)).toMatchObject([
    { name: 'Mona', body: 'When do I test after sport?' },
  ]);
});
