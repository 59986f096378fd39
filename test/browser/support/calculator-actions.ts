import type { Page } from 'playwright-core';
import type { Translate, TranslationKey } from '../../../apps/mobile/src/i18n/translator';

const TYPING_PAUSE_WAIT_MS = 1000;

type CalculatorActions = {
  /** Fills a field and waits for the pause after which warnings and errors appear. */
  fillField: (labelKey: TranslationKey, text: string) => Promise<void>;
  pressButton: (labelKey: TranslationKey) => Promise<void>;
  pressMeterLimit: (meterLimit: 'LO' | 'HI') => Promise<void>;
  openTab: (labelKey: TranslationKey) => Promise<void>;
};

export function createCalculatorActions(page: Page, t: Translate): CalculatorActions {
  return {
    async fillField(labelKey, text) {
      await page.getByRole('textbox', { name: t(labelKey) }).fill(text);
      await page.waitForTimeout(TYPING_PAUSE_WAIT_MS);
    },
    pressButton: (labelKey) =>
      page.getByRole('button', { name: t(labelKey, { minutes: 15 }), exact: true }).click(),
    pressMeterLimit: (meterLimit) => page.getByRole('checkbox', { name: meterLimit }).click(),
    openTab: (labelKey) => page.getByRole('tab', { name: t(labelKey), exact: true }).click(),
  };
}
