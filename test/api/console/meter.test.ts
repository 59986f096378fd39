import { expect } from 'vitest';
import { fetchFeedPage } from '../api-client';
import { test } from './console-fixtures';

const FIELDS = {
  meterText: 'نص',
  meterTextEn: 'Meter text',
  meterShopUrl: 'https://example.com/shop',
};

test('the text and the link reach the feed', async ({ backend, client }) => {
  await client.post('/meter', FIELDS);

  expect((await fetchFeedPage(backend.url)).meta).toEqual(FIELDS);
});

test('clearing the link publishes null', async ({ backend, client }) => {
  await client.post('/meter', FIELDS);

  await client.post('/meter', { ...FIELDS, meterShopUrl: '' });

  expect((await fetchFeedPage(backend.url)).meta.meterShopUrl).toBeNull();
});

test('a link that is not http or https is refused and the text is kept', async ({ client }) => {
  const page = await client.post('/meter', { ...FIELDS, meterShopUrl: 'javascript:alert(1)' });

  expect(page.status).toBe(422);
  expect(page.text).toContain('>Meter text</textarea>');
});
