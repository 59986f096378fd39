import { readFileSync } from 'node:fs';
import type { Browser } from 'playwright-core';
import type { Screenshot } from './capture-state';

const STATES_PER_SHEET = 5;

const STYLE = `
  body { margin: 0; font: 14px sans-serif; }
  main { display: inline-grid; grid: auto auto / auto-flow; gap: 12px 16px; padding: 16px; background: #cfd9d9; }
  figure { margin: 0; }
  img { display: block; border-radius: 28px; }
`;

function renderFigure({ stateName, path }: Screenshot): string {
  return `<figure><figcaption>${stateName}</figcaption><img src="data:image/png;base64,${readFileSync(path, 'base64')}"></figure>`;
}

/** Writes sheets with one column for each state, its light theme above its dark one. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  pathPrefix: string,
): Promise<void> {
  const page = await browser.newPage();
  const sheetSize = 2 * STATES_PER_SHEET;
  for (const width of new Set(screenshots.map((screenshot) => screenshot.width))) {
    const figures = screenshots
      .filter((screenshot) => screenshot.width === width)
      .map(renderFigure);
    for (let sheetIndex = 0; sheetIndex * sheetSize < figures.length; sheetIndex += 1) {
      const sheetFigures = figures.slice(sheetIndex * sheetSize, (sheetIndex + 1) * sheetSize);
      await page.setContent(`<style>${STYLE}</style><main>${sheetFigures.join('')}</main>`);
      await page
        .locator('main')
        .screenshot({ path: `${pathPrefix}-${width}-${sheetIndex + 1}.png` });
    }
  }
  await page.close();
}
