import type { RatioPeriod } from '@miqdar/clinical';
import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { NAME_MAX_LENGTH, type Profile } from '../../apps/mobile/src/database/schema';
import { createCareSheetContent } from '../../apps/mobile/src/features/documents/care-sheet/care-sheet-content';
import type { DocumentContext } from '../../apps/mobile/src/features/documents/document-context';
import {
  renderPrintDocument,
  type PrintContent,
} from '../../apps/mobile/src/features/documents/print-document';
import { createReportContent } from '../../apps/mobile/src/features/documents/report/report-content';
import { LANGUAGES } from '../../apps/mobile/src/i18n';
import { createDemoSeed } from '../../dev/demo-data/demo-seed';
import { createDocumentContext, createGeneratedLog } from '../support/document-context';
import { NOW_MS } from '../support/fixtures';
import { readPrintFontUrls } from '../support/print-fonts';
import { createRatioPeriod } from '../support/ratio-periods';
import { launchChromium } from './support/chromium';
import { openApp } from './support/open-app';

const CONTENT_HEIGHT_PX = 1048;
const LONG_NAME = 'Mohammed Abdulrahman Al-Mansour'.slice(0, NAME_MAX_LENGTH);

/** Fills every part of the care sheet: the most rows and columns, and the longest values. */
const LARGEST_PROFILE: Partial<Profile> = {
  name: LONG_NAME,
  tdd: 100,
  carbRatio: 5,
  isf: 18,
  doctorLowCarbsG: 27.5,
  insulinDurationMinutes: 255,
  ratioPeriods: [0, 10, 22].map((hour) => createRatioPeriod(LONG_NAME, hour, hour + 1.5, 5, 18)),
  emergencyContacts: Array.from({ length: 3 }, () => ({
    name: LONG_NAME,
    phone: '+966 (050) 000-00000',
  })),
};

async function openDocument(content: PrintContent, context: DocumentContext): Promise<Page> {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  await page.setContent(renderPrintDocument(content, context, readPrintFontUrls()));
  return page;
}

async function countPdfPages(page: Page): Promise<number> {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}

function findOverflowingTexts(page: Page): Promise<(string | null)[]> {
  return page
    .locator('th, td, p')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.textContent),
    );
}

describe.each(LANGUAGES)('printed in %s', (language) => {
  const context = createDocumentContext(LARGEST_PROFILE, language, 'mmol');
  const reportContent = createReportContent(createGeneratedLog(890), 90, context);

  function openCareSheet(ratioPeriods: RatioPeriod[]): Promise<Page> {
    const sheetContext = { ...context, profile: { ...context.profile, ratioPeriods } };
    return openDocument(createCareSheetContent(sheetContext), sheetContext);
  }

  test.each([0, 1, 2, 3])(
    'the largest care sheet with %i ratio periods is one page',
    async (periodCount) => {
      const page = await openCareSheet(context.profile.ratioPeriods.slice(0, periodCount));

      expect(await countPdfPages(page)).toBe(1);
    },
  );

  test('a care sheet with eight times of day is two pages', async () => {
    const ratioPeriods = [0, 10, 12, 22].map((hour) =>
      createRatioPeriod(LONG_NAME, hour, hour + 0.5, 5, 18),
    );

    expect(await countPdfPages(await openCareSheet(ratioPeriods))).toBe(2);
  });

  test('no text of the care sheet leaves its cell', async () => {
    expect(await findOverflowingTexts(await openCareSheet(context.profile.ratioPeriods))).toEqual(
      [],
    );
  });

  test('no text of the report leaves its cell', async () => {
    expect(await findOverflowingTexts(await openDocument(reportContent, context))).toEqual([]);
  });

  test('the summary and each logbook table fit on a page', async () => {
    const page = await openDocument(reportContent, context);

    const boxes = await page
      .locator('.logbook section')
      .evaluateAll((sections) => sections.map((section) => section.getBoundingClientRect()));

    expect(boxes[0]?.top).toBeLessThan(CONTENT_HEIGHT_PX);
    expect(Math.max(...boxes.map(({ height }) => height))).toBeLessThan(CONTENT_HEIGHT_PX);
  });
});

test('the app writes a UTF-8 CSV file with a byte order mark', async () => {
  const page = await openApp({ path: '/export/csv', seed: createDemoSeed(NOW_MS, 'ar') });
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share the CSV file' }).click();

  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFName,.*\r\nليلى,/);
});

test('the app prints a report that shows markup in a note as text', async () => {
  const note = '<b>Party</b> & <img src="cake">';
  const page = await openApp({
    path: '/export/report',
    seed: { entries: [{ takenAt: NOW_MS, carbsG: 60, note }] },
  });

  await page.getByRole('button', { name: 'Share or print the PDF' }).click();

  expect(await page.frameLocator('iframe[title$=".pdf"]').locator('.note').textContent()).toContain(
    note,
  );
});
