import axe from 'axe-core';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { PHONE_VIEWPORT } from '../../test/browser/support/app-page';

const RESIZE_DURATION_MS = 700;
const THEME_CHANGE_DURATION_MS = 200;
const THEMES = ['light', 'dark'] as const;

// The default viewport comes last, so that the scenario continues in it.
const PHONES = [
  { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
];

export type Screenshot = { stateName: string; theme: string; width: number; path: string };
export type StateCapture = { screenshots: Screenshot[]; violations: string[] };

export async function captureState(
  page: Page,
  stateName: string,
  outputDirectory: string,
): Promise<StateCapture> {
  const screenshots: Screenshot[] = [];
  const violations: string[] = [];
  const session = await page.context().newCDPSession(page);

  for (const { viewport, insets } of PHONES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RESIZE_DURATION_MS);
    for (const theme of THEMES) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
      const path = join(outputDirectory, `${stateName}-${theme}-${viewport.width}.png`);
      await page.screenshot({ path });
      screenshots.push({ stateName, theme, width: viewport.width, path });
      if (viewport === PHONE_VIEWPORT) {
        violations.push(
          ...(await findSeriousViolations(page)).map((violation) => `${path}: ${violation}`),
        );
      }
    }
  }
  return { screenshots, violations };
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in globalThis'))) await page.evaluate(axe.source);
  // react-native-element-dropdown renders its menu in a Modal that accepts no label.
  const isDropdownOpen = await page.getByTestId(/ flatlist$/).isVisible();
  const options: axe.RunOptions = {
    resultTypes: ['violations'],
    rules: { 'aria-dialog-name': { enabled: !isDropdownOpen } },
  };
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(options)}).then((results) => results.violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) => `${id} ${any[0]?.message ?? ''} ${html.slice(0, 160)}`),
    );
}
