import { expect } from 'vitest';
import { fetchFeedPage } from '../api-client';
import { readInputs } from './console-client';
import { test } from './console-fixtures';

const RICE_ID = 'fndds-56205008';
const RICE_PATH = `/foods/${RICE_ID}`;
const RICE_FIELDS = {
  nameAr: 'أرز أبيض مطبوخ',
  nameEn: 'White rice, cooked',
  category: 'grains',
  servingLabelAr: 'كوب',
  servingLabel: '1 cup',
  servingG: '158',
  carbsG: '44.2',
};

test('a correction is published under the id of the bundled food', async ({ backend, client }) => {
  await client.submitForm(RICE_PATH, { ...RICE_FIELDS, carbsG: '٤٥٫٥' });

  expect((await fetchFeedPage(backend.url)).foods).toMatchObject([{ id: RICE_ID, carbsG: 45.5 }]);
});

test('saving an unchanged bundled food publishes nothing', async ({ backend, client }) => {
  const page = await client.submitForm(RICE_PATH, RICE_FIELDS);

  expect(page.status).toBe(303);
  expect((await fetchFeedPage(backend.url)).foods).toEqual([]);
});

test('search finds a food that was added after the previous search', async ({ client }) => {
  await client.get('/foods?search=zarbian');

  await client.post('/foods/new', {
    ...RICE_FIELDS,
    nameAr: 'زربيان البيت',
    nameEn: 'Home zarbian',
  });

  expect((await client.get('/foods?search=zarbian')).text).toContain('Home zarbian');
});

test('carbs above the serving weight are refused and kept in the form', async ({
  backend,
  client,
}) => {
  const { text } = await client.submitForm(RICE_PATH, { ...RICE_FIELDS, carbsG: '442' });

  expect(text).toMatch(/value="442".*cannot be more than the serving’s weight of 158 g/s);
  expect((await fetchFeedPage(backend.url)).foods).toEqual([]);
});

test('a change of over 25% is published only after confirmation', async ({ backend, client }) => {
  const fields = { ...RICE_FIELDS, carbsG: '60' };

  const page = await client.submitForm(RICE_PATH, fields);
  expect(page.text).toContain('from 44.2 g to 60 g');
  expect((await fetchFeedPage(backend.url)).foods).toEqual([]);

  await client.submitForm(RICE_PATH, { ...fields, ...readInputs(page, 'checkbox') });
  expect((await fetchFeedPage(backend.url)).foods).toMatchObject([{ carbsG: 60 }]);
});

test('a confirmation does not cover a figure typed afterwards', async ({ backend, client }) => {
  const page = await client.submitForm(RICE_PATH, { ...RICE_FIELDS, carbsG: '60' });

  await client.submitForm(RICE_PATH, {
    ...RICE_FIELDS,
    ...readInputs(page, 'checkbox'),
    carbsG: '6',
  });

  expect((await fetchFeedPage(backend.url)).foods).toEqual([]);
});

test('a save from a stale form does not undo a correction', async ({ backend, client }) => {
  const staleFields = readInputs(await client.get(RICE_PATH), 'hidden');
  await client.submitForm(RICE_PATH, { ...RICE_FIELDS, carbsG: '46' });

  await client.post(RICE_PATH, { ...RICE_FIELDS, ...staleFields, nameEn: 'Rice' });

  expect((await fetchFeedPage(backend.url)).foods).toMatchObject([{ carbsG: 46 }]);
});

test('a bundled food can be unpublished', async ({ backend, client }) => {
  await client.post(`${RICE_PATH}/unpublish`);

  expect((await fetchFeedPage(backend.url)).unpublishedIds.foods).toEqual([RICE_ID]);
});

test('saving an unpublished food publishes it again', async ({ backend, client }) => {
  await client.post(`${RICE_PATH}/unpublish`);

  await client.submitForm(RICE_PATH, RICE_FIELDS);

  expect((await fetchFeedPage(backend.url)).foods).toMatchObject([{ id: RICE_ID, carbsG: 44.2 }]);
});
