import type { Page } from 'playwright-core';
import type { Translator } from '../../apps/mobile/src/i18n/translator';
import type { AppPageOptions } from '../../test/browser/support/app-page';

export type ScenarioContext = Translator & {
  /** The address of a stub API with the sample feed, for `openApp({ apiUrl })`. */
  apiUrl: string;
  /** Opens the app in the scenario's language, and closes the page opened before. */
  openApp: (options?: AppPageOptions) => Promise<Page>;
  /** Captures the open page in both themes and at both widths, and audits it with axe-core. */
  capture: (stateName: string) => Promise<void>;
};

/** Walks through one feature's states. Each file in scenarios/ exports one as `runScenario`. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
