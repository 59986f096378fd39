import { pressButton } from '../../../test/browser/support/page-actions';
import { NOW_MS } from '../../../test/support/fixtures';
import { createDemoSeed } from '../../demo-data/demo-seed';
import type { Scenario } from '../scenario';

const COUNT_QUERY_PATTERN = 'count.*from "log_entries"';

export const runScenario: Scenario = async ({ language, t, openApp, capture }) => {
  const page = await openApp({ path: '/export', seed: createDemoSeed(NOW_MS, language) });

  const setSqlFault = (kind: 'reject' | 'hang'): Promise<void> =>
    page.evaluate(
      `miqdarLaunchOptions.sqlFault = ${JSON.stringify({ pattern: COUNT_QUERY_PATTERN, kind })}`,
    );

  await capture('list');
  await pressButton(page, t('documents.report.title'));
  await capture('report');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('documents.csv.title'));
  await page.getByRole('radio', { name: t('documents.wholeLog') }).waitFor();
  await setSqlFault('reject');
  await pressButton(page, t('documents.shareCsv'));
  await capture('csv-failed');
  await setSqlFault('hang');
  await pressButton(page, t('documents.shareCsv'));
  await capture('csv-progress');

  const path = '/export/report';
  await openApp({ path });
  await capture('report-empty');
  await openApp({
    path,
    seed: { entries: [{ takenAt: Date.parse('2026-12-01'), glucoseMgdl: 110 }] },
  });
  await capture('report-empty-period-no-name');
  await openApp({ path, sqlFault: { pattern: COUNT_QUERY_PATTERN, kind: 'hang' } });
  await capture('report-loading');
  await openApp({ path, sqlFault: { pattern: COUNT_QUERY_PATTERN, kind: 'reject' } });
  await capture('report-error');
};
