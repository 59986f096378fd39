import type { Page, Request } from 'playwright-core';
import { expect, inject, onTestFinished, test } from 'vitest';
import { startBackend } from '../api/start-backend';
import { openApp } from './support/open-app';

const HEALTH_VALUES = {
  tdd: '26.75',
  mealGlucose: '237',
  mealCarbs: '63.25',
  entryGlucose: '229',
  entryInsulin: '11.25',
  entryNote: 'Headache',
  foodQuery: 'cooked rice',
};
const HEALTH_VALUE_PATTERN = new RegExp(
  `\\b(${Object.values(HEALTH_VALUES).join('|').replaceAll(' ', '|').replaceAll('.', '\\.')})\\b`,
  'i',
);

/** The files that a phone has in its app bundle, and that the browser preview has to download. */
const BUNDLED_FILE_PATTERN = /\.(bundle|js|css|wasm|ttf|png|ico)\b/;

function isBundledFileRequest(request: Request): boolean {
  return (
    request.method() === 'GET' &&
    new URL(request.url()).origin === inject('previewUrl') &&
    (request.isNavigationRequest() || BUNDLED_FILE_PATTERN.test(request.url()))
  );
}

function formatEndpoint(request: Request): string {
  const { origin, pathname } = new URL(request.url());
  return `${request.method()} ${origin}${pathname.replace(/^\/messages\/.+/, '/messages/:serverId')}`;
}

function serializeRequest(request: Request): string {
  return (
    decodeURIComponent(request.url()) + JSON.stringify([request.headers(), request.postData()])
  );
}

function pressControl(
  page: Page,
  role: 'button' | 'tab' | 'radio',
  name: string | RegExp,
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).first().click();
}

function typeText(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function saveMealDose(page: Page): Promise<void> {
  await pressControl(page, 'tab', 'Calculator');
  await pressControl(page, 'tab', 'Factors');
  await typeText(page, 'Total daily dose', HEALTH_VALUES.tdd);
  await pressControl(page, 'button', 'Save to Profile');
  await page.getByText('Factors saved').waitFor();
  await pressControl(page, 'tab', 'Meal dose');
  await typeText(page, 'Current glucose', HEALTH_VALUES.mealGlucose);
  await typeText(page, 'Meal carbs', HEALTH_VALUES.mealCarbs);
  await pressControl(page, 'button', 'Save to log');
  await pressControl(page, 'button', 'Save');
  await page.getByText('Saved to My Log').waitFor();
}

async function addLogEntry(page: Page): Promise<void> {
  await pressControl(page, 'tab', 'My Log');
  await pressControl(page, 'button', 'New log entry');
  await typeText(page, 'Glucose', HEALTH_VALUES.entryGlucose);
  await typeText(page, 'Insulin', HEALTH_VALUES.entryInsulin);
  await pressControl(page, 'radio', 'Basal');
  await typeText(page, 'Note', HEALTH_VALUES.entryNote);
  await pressControl(page, 'button', 'Save');
  await page.getByRole('button', { name: HEALTH_VALUES.entryNote }).waitFor();
}

async function addFoodToMeal(page: Page): Promise<void> {
  await pressControl(page, 'tab', 'Foods');
  await page.getByRole('searchbox').fill(HEALTH_VALUES.foodQuery);
  await pressControl(page, 'button', /^White rice, cooked/);
  await pressControl(page, 'button', 'Add to meal');
}

async function sendQuestion(page: Page): Promise<void> {
  await pressControl(page, 'tab', 'Home');
  await pressControl(page, 'button', 'Contact');
  await typeText(page, 'Your name', 'Mona');
  await typeText(page, 'Your question', 'When do I test after sport?');
  await pressControl(page, 'button', 'Send');
  await page.getByText('Sent', { exact: true }).waitFor();
}

/** Runs the timers of the next hour, then launches the app again, which syncs the feed. */
async function relaunchAfterOneHour(page: Page): Promise<void> {
  await Promise.all([page.waitForResponse('**/messages/*'), page.clock.fastForward('01:00:00')]);
  await Promise.all([page.waitForResponse(/\/feed(\?|$)/), page.reload()]);
}

test('after health data is entered, only the feed and the inbox are requested, without it', async () => {
  const backend = await startBackend({ hasSampleContent: true });
  onTestFinished(backend.close);
  const page = await openApp({ apiUrl: backend.url });
  const requests: Request[] = [];
  page.context().on('request', (request) => requests.push(request));

  await saveMealDose(page);
  await addLogEntry(page);
  await addFoodToMeal(page);
  await sendQuestion(page);
  await relaunchAfterOneHour(page);

  const endpoints = requests
    .filter((request) => !isBundledFileRequest(request))
    .map(formatEndpoint);
  expect([...new Set(endpoints)].sort()).toEqual([
    `GET ${backend.url}/feed`,
    `GET ${backend.url}/messages/:serverId`,
    `POST ${backend.url}/messages`,
  ]);
  expect(requests.map(serializeRequest).filter((text) => HEALTH_VALUE_PATTERN.test(text))).toEqual(
    [],
  );
  expect(requests.flatMap((request) => request.postDataJSON() ?? [])).toEqual([
    {
      clientId: expect.any(String),
      name: 'Mona',
      childAge: null,
      body: 'When do I test after sport?',
    },
  ]);
});
