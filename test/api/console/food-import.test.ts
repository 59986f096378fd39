import { expect } from 'vitest';
import { saveFoods } from '../../../apps/backend/src/feed/foods';
import { fetchFeedPage } from '../api-client';
import { createFoodInput } from '../fixtures';
import type { TestBackend } from '../start-backend';
import { readInputs, type ConsoleClient, type ConsolePage } from './console-client';
import { test } from './console-fixtures';

const HEADER = 'id,nameAr,nameEn,category,servingLabelAr,servingLabel,servingG,carbsG\n';
const PIE_ROW = ',فطيرة البيت,Home pie,breads,قطعة,1 piece,80,30\n';
const SOUP_ROW = ',حساء البيت,Home soup,soups,طبق,1 bowl,250,18\n';
const STORED_FOOD = createFoodInput({ id: 'stored', carbsG: 20 });

function createCorrectionRow(carbsG: number): string {
  return `stored,طعام,Food,dishes,كوب,1 cup,100,${carbsG}\n`;
}

function uploadFile(client: ConsoleClient, text: string): Promise<ConsolePage> {
  return client.post('/foods/import', { csvFile: new File([text], 'foods.csv') });
}

function applyPreview(
  client: ConsoleClient,
  preview: ConsolePage,
  fields: Record<string, string> = {},
): Promise<ConsolePage> {
  return client.post('/foods/import', { ...readInputs(preview, 'hidden'), ...fields });
}

async function fetchCarbsByName(backend: TestBackend): Promise<Record<string, number>> {
  const { foods } = await fetchFeedPage(backend.url);
  return Object.fromEntries(foods.map((food) => [food.nameEn, food.carbsG]));
}

test('the preview shows old and new figures and publishes nothing', async ({ backend, client }) => {
  await saveFoods(backend.database, [STORED_FOOD]);

  const { text } = await uploadFile(client, HEADER + createCorrectionRow(22) + PIE_ROW);

  expect(text).toMatch(/<del>was <bdi>20<.*<ins><bdi>22<.*Home pie/s);
  expect(await fetchCarbsByName(backend)).toEqual({ Food: 20 });
});

test.for(['ar', 'en'])(
  'rows added to the %s template are all published',
  async (language, { backend, client }) => {
    const template = await client.get(`/foods/template.csv?locale=${language}`);

    await applyPreview(client, await uploadFile(client, template.text + PIE_ROW + SOUP_ROW));

    expect(await fetchCarbsByName(backend)).toEqual({ 'Home pie': 30, 'Home soup': 18 });
  },
);

test.for(['ar', 'en'])(
  'the %s export of every bundled food imports as no change',
  async (language, { client }) => {
    const file = await client.get(`/foods/export.csv?locale=${language}`);

    expect((await uploadFile(client, file.text)).text).toContain('Nothing to change');
  },
);

test('importing a file a second time changes nothing', async ({ client }) => {
  await applyPreview(client, await uploadFile(client, HEADER + PIE_ROW));

  expect((await uploadFile(client, HEADER + PIE_ROW)).text).toContain('Nothing to change');
});

test('one invalid row keeps the valid rows from being published', async ({ backend, client }) => {
  const preview = await uploadFile(client, HEADER + PIE_ROW);
  const invalidFile = Buffer.from(HEADER + PIE_ROW + SOUP_ROW.replace('18', '300'));

  const { text } = await applyPreview(client, preview, {
    encodedFile: invalidFile.toString('base64url'),
  });

  expect(text).toMatch(/>3<.*>H<.*Carbs cannot be more than/s);
  expect(await fetchCarbsByName(backend)).toEqual({});
});

test('a change of over 25% holds back every row until it is confirmed', async ({
  backend,
  client,
}) => {
  await saveFoods(backend.database, [STORED_FOOD]);
  const preview = await uploadFile(client, HEADER + createCorrectionRow(2) + PIE_ROW);

  await applyPreview(client, preview);
  expect(await fetchCarbsByName(backend)).toEqual({ Food: 20 });

  await applyPreview(client, preview, readInputs(preview, 'checkbox'));
  expect(await fetchCarbsByName(backend)).toEqual({ Food: 2, 'Home pie': 30 });
});

test('a preview is not applied after one of its foods has changed', async ({ backend, client }) => {
  await saveFoods(backend.database, [STORED_FOOD]);
  const preview = await uploadFile(client, HEADER + createCorrectionRow(22));
  await saveFoods(backend.database, [{ ...STORED_FOOD, carbsG: 24 }]);

  const { text } = await applyPreview(client, preview);

  expect(text).toContain('changed after your preview');
  expect(await fetchCarbsByName(backend)).toEqual({ Food: 24 });
});

test('a file over the size limit is refused with the limit', async ({ client }) => {
  const page = await uploadFile(client, HEADER + PIE_ROW + ' '.repeat(4 * 1024 * 1024));

  expect(page.status).toBe(413);
  expect(page.text).toContain('>The file is larger than the limit of 4 MB.<');
});

test('markup in a cell stays text in the preview', async ({ client }) => {
  const { text } = await uploadFile(client, HEADER + PIE_ROW.replace('Home pie', '<img src=x>'));

  expect(text).toContain('&lt;img src=x&gt;');
});
