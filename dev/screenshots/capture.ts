import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';
import { LANGUAGES, type Language } from '../../apps/mobile/src/i18n/language';
import { translators } from '../../apps/mobile/src/i18n/translator';
import { openAppPage } from '../../test/browser/support/app-page';
import { launchChromium } from '../../test/browser/support/chromium';
import { startPreviewServer } from '../../test/browser/support/preview-server';
import { createStubApi } from '../api/stub-api';
import { captureState, type StateCapture } from './capture-state';
import { writeContactSheets } from './contact-sheet';
import type { Scenario } from './scenario';

process.env.TZ = 'Africa/Cairo';

const OUTPUT_DIRECTORY = 'screenshots';

const { positionals, values: filters } = parseArgs({
  allowPositionals: true,
  options: { language: { type: 'string' }, state: { type: 'string', default: '' } },
});

type Environment = { browser: Browser; previewUrl: string; apiUrl: string };

/** Returns the scenario's accessibility violations. */
async function captureScenario(
  name: string,
  language: Language,
  { browser, previewUrl, apiUrl }: Environment,
): Promise<string[]> {
  const { runScenario }: { runScenario: Scenario } = await import(`./scenarios/${name}.ts`);
  const captures: StateCapture[] = [];
  let page: Page | undefined;

  await runScenario({
    ...translators[language],
    apiUrl,
    async openApp(options) {
      await page?.context().close();
      page = await openAppPage(browser, previewUrl, { language, ...options });
      return page;
    },
    async capture(stateName) {
      if (page === undefined) throw new Error(`capture("${stateName}") was called before openApp`);
      if (!new RegExp(filters.state).test(stateName)) return;
      captures.push(await captureState(page, stateName, join(OUTPUT_DIRECTORY, name, language)));
    },
  });
  await page?.context().close();

  const pathPrefix = join(OUTPUT_DIRECTORY, `${name}-${language}`);
  await writeContactSheets(
    browser,
    captures.flatMap(({ screenshots }) => screenshots),
    pathPrefix,
  );
  console.log(`${pathPrefix}-*.png: ${captures.length} states`);
  return captures.flatMap(({ violations }) => violations);
}

async function captureScreenshots(): Promise<void> {
  const allNames = readdirSync(join(__dirname, 'scenarios')).map((fileName) =>
    basename(fileName, '.ts'),
  );
  const languages = LANGUAGES.filter((language) => language === (filters.language ?? language));
  const preview = await startPreviewServer();
  const api = await createStubApi({ feedMode: 'fixed', feedDelayMs: 0, replyDelayMs: 0 });
  const apiUrl = await api.listen({ host: '127.0.0.1', port: 0 });
  const browser = await launchChromium();
  try {
    for (const name of positionals.length > 0 ? positionals : allNames) {
      for (const language of languages) {
        const violations = await captureScenario(name, language, {
          browser,
          previewUrl: preview.url,
          apiUrl,
        });
        violations.forEach((violation) => console.error(violation));
        if (violations.length > 0) process.exitCode = 1;
      }
    }
  } finally {
    await Promise.all([browser.close(), api.close(), preview.close()]);
  }
}

void captureScreenshots();
