import { expect, test } from '@jest/globals';
import { DAY_MS } from '@miqdar/clinical';
import Papa from 'papaparse';
import type { Seed, SeedEntry } from '../../../../../../dev/demo-data/seed';
import { startFixedClockStore } from '../../../../../../test/support/app-store';
import { NOW_MS } from '../../../../../../test/support/fixtures';
import type { Language } from '../../../i18n';
import type { TextFile } from '../../../services/files';
import { createLogCsv } from '../create-files';
import type { ExportPeriod } from '../export-periods';

type CsvRow = Record<string, string>;

const ENTRY: SeedEntry = { takenAt: NOW_MS, glucoseMgdl: 180 };

async function exportCsv(
  seed: Seed,
  language: Language = 'en',
  period: ExportPeriod = 'all',
): Promise<TextFile> {
  const store = await startFixedClockStore(seed);
  return store.dispatch(createLogCsv(language, period, () => {}));
}

function parseRows({ text }: TextFile): CsvRow[] {
  return Papa.parse<CsvRow>(text, { header: true, skipEmptyLines: true }).data;
}

test('writes a byte order mark, headers with units and one line for each entry', async () => {
  const { text } = await exportCsv({
    profiles: [{ name: 'Layla' }],
    entries: [
      {
        ...ENTRY,
        carbsG: 44.2,
        insulinUnits: 2.5,
        insulinKind: 'rapid',
        context: 'preMeal',
        note: 'كشري',
      },
    ],
  });

  expect(text).toBe(
    '\uFEFFName,Date,Time,Time zone,Glucose (mg/dL),Meter shows LO or HI,Carbs (g),Rapid insulin (units),Basal insulin (units),Occasion,Note\r\n' +
      'Layla,2027-01-10,14:00,UTC+02:00,180,,44.2,2.5,,Before meal,كشري\r\n',
  );
});

test('writes Arabic headers and mmol/L values when they are chosen', async () => {
  const file = await exportCsv({ settings: { unitPref: 'mmol' }, entries: [ENTRY] }, 'ar');

  expect(parseRows(file)).toMatchObject([{ 'السكر (مليمول/ل)': '10.0' }]);
});

test('keeps basal insulin out of the rapid column', async () => {
  const file = await exportCsv({ entries: [{ ...ENTRY, insulinUnits: 11, insulinKind: 'basal' }] });

  expect(parseRows(file)).toMatchObject([
    { 'Rapid insulin (units)': '', 'Basal insulin (units)': '11' },
  ]);
});

test('keeps LO out of the numeric column', async () => {
  const file = await exportCsv({ entries: [{ takenAt: NOW_MS, meterLimit: 'LO' }] });

  expect(parseRows(file)).toMatchObject([{ 'Glucose (mg/dL)': '', 'Meter shows LO or HI': 'LO' }]);
});

test('keeps commas, quotes, line breaks and inner signs in a note', async () => {
  const note = 'Rice, "1-2" spoons\nthen a walk';

  expect(parseRows(await exportCsv({ entries: [{ ...ENTRY, note }] }))).toMatchObject([
    { Note: note },
  ]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+2 units', "'+2 units"],
  ['-1 for sport', "'-1 for sport"],
  ['@school', "'@school"],
  [' =1+1', "' =1+1"],
  ['lunch;=1+1', "lunch;'=1+1"],
  ['=1\n=2', "'=1\n'=2"],
])('writes the note %j as text', async (note, expectedText) => {
  expect(parseRows(await exportCsv({ entries: [{ ...ENTRY, note }] }))).toMatchObject([
    { Note: expectedText },
  ]);
});

test('writes a name that starts with a sign as text', async () => {
  const file = await exportCsv({ profiles: [{ name: '-Lulu-' }], entries: [ENTRY] });

  expect(parseRows(file)).toMatchObject([{ Name: "'-Lulu-" }]);
});

test('tells apart the hour that a clock change repeats', async () => {
  const entries = ['2026-10-29T20:30Z', '2026-10-29T21:30Z'].map((time) => ({
    ...ENTRY,
    takenAt: Date.parse(time),
  }));

  expect(parseRows(await exportCsv({ entries }))).toMatchObject([
    { Time: '23:30', 'Time zone': 'UTC+03:00' },
    { Time: '23:30', 'Time zone': 'UTC+02:00' },
  ]);
});

test("leaves out another person's entries", async () => {
  const file = await exportCsv({
    profiles: [{ name: 'Layla' }, { name: 'Omar' }],
    entries: [ENTRY, { ...ENTRY, profileId: 'profile-2', glucoseMgdl: 99 }],
  });

  expect(parseRows(file)).toMatchObject([{ 'Glucose (mg/dL)': '180' }]);
});

test('counts today as the last day of a period', async () => {
  const entries = [14, 13].map((dayCount) => ({ ...ENTRY, takenAt: NOW_MS - dayCount * DAY_MS }));

  expect(parseRows(await exportCsv({ entries }, 'en', 14))).toMatchObject([{ Date: '2026-12-28' }]);
});

test('writes each entry of a log of several pages once, although their times are equal', async () => {
  const notes = Array.from({ length: 4500 }, (_, index) => String(index));

  const file = await exportCsv({ entries: notes.map((note) => ({ ...ENTRY, note })) });

  expect(parseRows(file).map((row) => row.Note)).toEqual(notes);
});

test('reports progress after each page', async () => {
  const store = await startFixedClockStore({ entries: Array.from({ length: 4000 }, () => ENTRY) });
  const fractions: number[] = [];

  await store.dispatch(createLogCsv('en', 'all', (fraction) => fractions.push(fraction)));

  expect(fractions).toEqual([0.5, 1]);
});

test('names the file after the person and the date, without path characters', async () => {
  const { fileName } = await exportCsv({ profiles: [{ name: '../ليلى: "A"' }], entries: [ENTRY] });

  expect(fileName).toBe('Log-ليلى-A-2027-01-10.csv');
});
