import { expect, test } from '@jest/globals';
import type { GlucoseUnit } from '@miqdar/clinical';
import { startFixedClockStore } from '../../../../../../test/support/app-store';
import { extractBodyText } from '../../../../../../test/support/document-text';
import { FACTORS } from '../../../../../../test/support/fixtures';
import { createRatioPeriod } from '../../../../../../test/support/ratio-periods';
import type { Profile } from '../../../database/schema';
import { createCareSheet } from '../create-files';

async function getSheetText(
  profile: Partial<Profile> = {},
  unitPref: GlucoseUnit = 'mgdl',
): Promise<string> {
  const store = await startFixedClockStore({
    settings: { unitPref },
    profiles: [{ name: 'Layla', ...FACTORS, ...profile }],
  });
  const { html } = await store.dispatch(createCareSheet('en'));
  return extractBodyText(html);
}

test('has the name, the date and the review line', async () => {
  expect(await getSheetText()).toContain('Layla Review with your doctor 10 January 2027');
});

test("gives 15 g for a low without a doctor's amount", async () => {
  expect(await getSheetText()).toContain(
    '15 grams of fast sugar Give 150 mL of orange juice, or 3.5 teaspoons',
  );
});

test("gives the doctor's amount for a low", async () => {
  expect(await getSheetText({ doctorLowCarbsG: 5 })).toMatch(
    / 5 grams of fast sugar the doctor.+ Give 50 mL/,
  );
});

test("limits corrections by the profile's insulin action", async () => {
  expect(await getSheetText({ insulinDurationMinutes: 210 })).toContain(
    'only when no rapid insulin is still active: none given in the last 3.5 hours',
  );
});

test('gives no insulin under the low limit, in the chosen unit', async () => {
  expect(await getSheetText({ targetLow: 80 }, 'mmol')).toContain(
    'under 4.5 No insulin. Treat the low. 4.5–8.6 None 8.7–10.6 0.5 units',
  );
});

test('tells the carer to call past the last dose that needs no confirmation', async () => {
  expect(await getSheetText({ tdd: 10, carbRatio: 10 })).toContain(
    '40–49 g 4 units over 49 Call for the dose',
  );
});

test('limits the sum of the two tables', async () => {
  expect(await getSheetText()).toContain('Above 10 units in all, call first.');
});

test('gives a ratio period its own column', async () => {
  const text = await getSheetText({ ratioPeriods: [createRatioPeriod('Breakfast', 6, 10, 10)] });

  expect(text).toMatch(/Breakfast 6:00 am to 10:00 am Any other time .* 60–69 g 6 units 3 units/);
});

test('lists no dose without factors', async () => {
  const text = await getSheetText({ tdd: null, carbRatio: null, isf: null });

  expect(text).toContain('This sheet lists no insulin doses.');
  expect(text).not.toContain('unit');
});

test("escapes markup in the person's, a period's and a contact's name", async () => {
  const text = await getSheetText({
    name: '<i>',
    ratioPeriods: [createRatioPeriod('<s>', 6, 10)],
    emergencyContacts: [{ name: '<u>', phone: '123' }],
  });

  expect(text).toMatch(/&lt;i&gt;.*&lt;s&gt;.*&lt;u&gt; 123/);
});
