import { describe, expect, test } from '@jest/globals';
import type { Seed, SeedEntry } from '../../../../../../dev/demo-data/seed';
import { startFixedClockStore } from '../../../../../../test/support/app-store';
import { extractBodyText } from '../../../../../../test/support/document-text';
import { FACTORS, NOW_MS } from '../../../../../../test/support/fixtures';
import { createRatioPeriod } from '../../../../../../test/support/ratio-periods';
import { createReport } from '../create-files';

function createEntry(localTime: string, fields: Partial<SeedEntry>): SeedEntry {
  return { takenAt: Date.parse(localTime), ...fields };
}

function createReadings(valuesMgdl: number[], fields: Partial<SeedEntry> = {}): SeedEntry[] {
  return valuesMgdl.map((glucoseMgdl) =>
    createEntry('2027-01-09T08:00', { glucoseMgdl, ...fields }),
  );
}

async function getReportText(seed: Seed, nowMs = NOW_MS): Promise<string> {
  const store = await startFixedClockStore(seed, nowMs);
  const { html } = await store.dispatch(createReport('en', 14, () => {}));
  return extractBodyText(html);
}

describe('first page', () => {
  test('names the person and the period', async () => {
    const text = await getReportText({
      profiles: [{ name: 'Layla' }],
      entries: createReadings([100]),
    });

    expect(text).toContain('Layla 28 December 2026 – 10 January 2027 14 days');
  });

  test('gives the share of readings in each class', async () => {
    const text = await getReportText({ entries: createReadings([53, 69, 70, 180, 251]) });

    expect(text).toContain(
      'Very high over 250 20% (1) High 181–250 0% (0) In range 70–180 40% (2) Low 54–69 20% (1) Very low under 54 20% (1)',
    );
  });

  test('averages by occasion in the chosen unit', async () => {
    const entries = [
      ...createReadings([90, 126], { context: 'fasting' }),
      ...createReadings([300]),
    ];

    expect(await getReportText({ settings: { unitPref: 'mmol' }, entries })).toContain(
      'Fasting 2 readings 6.0',
    );
  });

  test('leaves today and empty days out of a daily average', async () => {
    const entries = [
      createEntry('2027-01-05T08:00', { insulinKind: 'rapid', insulinUnits: 12 }),
      createEntry('2027-01-09T08:00', { insulinKind: 'rapid', insulinUnits: 15 }),
      createEntry('2027-01-10T08:00', { insulinKind: 'rapid', insulinUnits: 1 }),
    ];

    expect(await getReportText({ entries })).toContain(
      'Rapid insulin 13.5 units a day, over 2 days',
    );
  });

  test('shows the figures of a log without readings as missing', async () => {
    const text = await getReportText({
      entries: [createEntry('2027-01-09T08:00', { carbsG: 30 })],
    });

    expect(text).toContain('In range – 0 of 0 Low readings –');
  });

  test('lists the factors of each ratio period', async () => {
    const profiles = [
      { ...FACTORS, ratioPeriods: [createRatioPeriod('Breakfast', 6, 10, 12, 60)] },
    ];

    const text = await getReportText({ profiles, entries: createReadings([100]) });

    expect(text).toContain('Breakfast 6:00 am to 10:00 am 12 60 5 At all other times 20 72 3.6');
  });

  test('says that missing factors are not set', async () => {
    expect(await getReportText({ entries: createReadings([100]) })).toContain(
      'All day Not set Not set Not set',
    );
  });
});

describe('logbook', () => {
  test("lists a day's entries, then its totals", async () => {
    const entries = [
      createEntry('2027-01-09T07:10', {
        glucoseMgdl: 214,
        carbsG: 40,
        insulinKind: 'rapid',
        insulinUnits: 3,
      }),
      createEntry('2027-01-09T23:59', { meterLimit: 'HI', insulinKind: 'basal', insulinUnits: 11 }),
    ];

    expect(await getReportText({ entries })).toContain(
      '9 Jan Sat 07:10 214 ↑ 40 g | Rapid 3 23:59 HI ↑↑ Basal 11 40 3 11 10 Jan',
    );
  });

  test('has one row for a day that a clock change starts at 01:00', async () => {
    const entries = [
      createEntry('2026-04-23T23:30', { carbsG: 10 }),
      createEntry('2026-04-25T00:30', { carbsG: 20 }),
    ];

    const text = await getReportText({ entries }, Date.parse('2026-04-25T12:00'));

    expect(text).toContain(
      '23 Apr Thu 23:30 10 g 10 – – 24 Apr Fri – – – 25 Apr Sat 00:30 20 g 20',
    );
  });
});

test('lists a low with its carbs and the next reading', async () => {
  const entries = [
    createEntry('2027-01-09T16:00', { glucoseMgdl: 60, carbsG: 15 }),
    createEntry('2027-01-09T16:15', { glucoseMgdl: 95 }),
  ];

  expect(await getReportText({ entries })).toContain('Sat 9 Jan 16:00 60 ↓ Other 15 g 16:15 95');
});

test('escapes markup and template tags in a note', async () => {
  const text = await getReportText({ entries: createReadings([100], { note: '<hr> & {{css}}' }) });

  expect(text).toContain('08:00 &lt;hr&gt; &amp; {{css}}');
});
