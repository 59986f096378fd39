import { describe, expect, jest, test } from '@jest/globals';
import { DAY_MS } from '@miqdar/clinical';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { FACTORS, NOW_MS } from '../../../../../test/support/fixtures';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  typeText,
} from '../../../../../test/support/launch-app';
import { createRatioPeriod } from '../../../../../test/support/ratio-periods';
import { deleteAllData } from '../../../../../test/support/setup-screens';

const LAYLA = { name: 'Layla', ...FACTORS };
const SEED = { profiles: [LAYLA], entries: [{ takenAt: NOW_MS, glucoseMgdl: 142 }] };
const SHARE_PDF = 'Share or print the PDF';

describe("doctor's report", () => {
  const url = '/export/report';

  test('is shared in the chosen language and period, whatever the language of the app', async () => {
    const { files } = await launchApp({ url, seed: SEED });

    await pressControl('radio', '90 days');
    await pressControl('radio', 'العربية');
    await pressButton(SHARE_PDF);

    expect(files.pdfs).toEqual([
      {
        fileName: 'تقرير-متابعة-السكري-Layla-2027-01-10.pdf',
        html: expect.stringContaining('90 يومًا'),
      },
    ]);
  });

  test('offers to add a reading when the log is empty', async () => {
    await launchApp({ url });

    expect(screen.getByRole('button', { name: 'Add a reading' })).toBeTruthy();
    expect(screen.queryByRole('button', { name: SHARE_PDF })).toBeNull();
  });

  test('is not shared for a period without entries', async () => {
    const { files } = await launchApp({
      url,
      seed: { entries: [{ takenAt: NOW_MS - 20 * DAY_MS, glucoseMgdl: 142 }] },
    });

    await pressButton(SHARE_PDF);

    expect(screen.getByText('Nothing was logged in this period')).toBeTruthy();
    expect(files.pdfs).toEqual([]);
  });

  test('shows progress while the PDF is printed', async () => {
    const { files } = await launchApp({ url, seed: SEED });
    jest.spyOn(files, 'sharePdf').mockReturnValue(new Promise(() => {}));

    await pressButton(SHARE_PDF);

    expect(
      screen.getByRole('progressbar', { name: 'Preparing the file', value: { now: 80 } }),
    ).toBeTruthy();
  });

  test('can be shared again after a failure', async () => {
    const { files } = await launchApp({ url, seed: SEED });
    files.isFailing = true;
    await pressButton(SHARE_PDF);
    expect(screen.getByText(/^Couldn't create the file/)).toBeTruthy();

    files.isFailing = false;
    await pressButton(SHARE_PDF);

    expect(files.pdfs).toHaveLength(1);
  });

  test('is not shared after the user has left the screen', async () => {
    const { files } = await launchApp({ url: '/export', seed: SEED });
    jest
      .spyOn(files, 'loadPrintFontUrls')
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, 1000, { regular: '', bold: '' })),
      );
    await pressButton(/^Doctor's report/);
    await pressButton(SHARE_PDF);

    await pressButton('Back');
    await advanceTime(1000);

    expect(files.pdfs).toEqual([]);
  });
});

test('"Delete all my data" deletes an exported CSV file', async () => {
  const device = await launchApp({ url: '/export/csv', seed: SEED });
  await pressButton('Share the CSV file');
  expect(device.files.textFiles).toMatchObject([{ fileName: 'Log-Layla-2027-01-10.csv' }]);

  await restartApp(device, '/settings');
  await deleteAllData();

  expect(device.files.textFiles).toEqual([]);
});

describe('care sheet', () => {
  const url = '/export/care-sheet';
  const contacts = [
    { name: 'Mum', phone: '0100' },
    { name: 'Dad', phone: '0111' },
  ];
  const contactsSeed = { profiles: [{ ...LAYLA, emergencyContacts: contacts }] };

  test('shows the doses of the chosen time of day before it is shared', async () => {
    const ratioPeriods = [createRatioPeriod('Breakfast', 6, 10, 10)];
    await launchApp({ url, seed: { profiles: [{ ...LAYLA, ratioPeriods }] } });
    expect(screen.getByRole('summary', { name: /60–69/ })).toHaveTextContent(/g6units$/);

    fireEvent.press(
      within(screen.getByLabelText('Rapid insulin for food')).getByRole('radio', {
        name: 'Any other time',
      }),
    );

    expect(screen.getByRole('summary', { name: /60–69/ })).toHaveTextContent(/g3units$/);
  });

  test('is shared once a name is added', async () => {
    const { files } = await launchApp({ url, seed: { profiles: [FACTORS] } });

    await pressButton(/^Add the name/);
    await typeText('Name', 'Omar');
    await pressButton('Save');
    await pressButton(SHARE_PDF);

    expect(files.pdfs).toMatchObject([{ fileName: 'Diabetes-care-sheet-Omar-2027-01-10.pdf' }]);
  });

  test('is not shared without a name', async () => {
    const { files } = await launchApp({ url, seed: { profiles: [FACTORS] } });

    await pressButton(SHARE_PDF);

    expect(screen.getByText('Add the name')).toBeTruthy();
    expect(files.pdfs).toEqual([]);
  });

  test('asks for factors when there are none', async () => {
    await launchApp({ url });

    await pressButton(/^Set your factors first/);

    expect(screen.getByLabelText('Total daily dose')).toBeTruthy();
  });

  test('says when its ratio periods need a second page', async () => {
    const ratioPeriods = [6, 10, 14, 18].map((hour) =>
      createRatioPeriod(`Meal ${hour}`, hour, hour + 2),
    );

    await launchApp({ url, seed: { profiles: [{ ...LAYLA, ratioPeriods }] } });

    expect(screen.getByText('This sheet needs 2 pages')).toBeTruthy();
  });

  test('prints a number that was pasted in Arabic digits before a restart', async () => {
    const device = await launchApp({ url, seed: SEED });
    await pressButton(/^Add a phone number/);
    await typeText('Who to call', 'Mum');
    await typeText('Phone number', '\u202A+٢٠\u00A0١٠٠\u2011١٢٣٤\u202C');
    await pressButton('Save');

    await restartApp(device, url);
    await pressButton(SHARE_PDF);

    expect(device.files.pdfs[0]?.html).toContain('>+20 100-1234<');
  });

  test('refuses a phone number with letters', async () => {
    await launchApp({ url, seed: contactsSeed });

    await pressButton('Edit Mum');
    await typeText('Phone number', '01OO');
    await pressButton('Save');

    expect(screen.getByText('Enter the number as it is dialled, in digits.')).toBeTruthy();
  });

  test('edits one contact and keeps the other', async () => {
    const device = await launchApp({ url, seed: contactsSeed });

    await pressButton('Edit Dad');
    await typeText('Phone number', '0122');
    await pressButton('Save');

    expect(device.getRows('profiles')).toMatchObject([
      { emergency_contacts: JSON.stringify([contacts[0], { name: 'Dad', phone: '0122' }]) },
    ]);
  });

  test('deletes a contact after confirmation', async () => {
    const device = await launchApp({ url, seed: contactsSeed });

    await pressButton('Delete Mum');
    await pressButton('Delete');

    expect(device.getRows('profiles')).toMatchObject([
      { emergency_contacts: JSON.stringify([contacts[1]]) },
    ]);
  });
});
