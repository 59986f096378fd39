import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ProfileNameBadge } from '../../components/profile-name-badge';
import type { ProgressListener } from '../../data/progress';
import { useTranslation, type Language } from '../../i18n';
import {
  Banner,
  Card,
  EmptyState,
  ErrorState,
  navigateBack,
  Screen,
  ScreenBody,
  SegmentedField,
  SkeletonList,
} from '../../ui';
import { createLogCsv, createReport } from './create-files';
import { CSV_PERIODS, REPORT_PERIODS, type ExportPeriod } from './export-periods';
import { FileContentsCard } from './file-contents-card';
import { LanguageField } from './language-field';
import { MissingNameBanner } from './missing-name-banner';
import { PrivacyNote } from './privacy-note';
import { ShareFooter } from './share-footer';
import { useEntryCounts } from './use-entry-counts';
import type { FileCreator } from './use-file-sharing';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LogExportScreen
      kind="report"
      periods={REPORT_PERIODS}
      shareLabel={t('documents.sharePdf')}
      createFile={createReport}
    >
      <MissingNameBanner description={t('documents.report.noName')} />
    </LogExportScreen>
  );
}

export function CsvScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LogExportScreen
      kind="csv"
      periods={CSV_PERIODS}
      shareLabel={t('documents.shareCsv')}
      createFile={createLogCsv}
    />
  );
}

type LogExportScreenProps<Period> = {
  kind: 'report' | 'csv';
  /** The first is the default. */
  periods: readonly [Period, ...Period[]];
  shareLabel: string;
  createFile: (
    language: Language,
    period: Period,
    onProgress: ProgressListener,
  ) => ReturnType<FileCreator>;
  children?: ReactNode;
};

function LogExportScreen<Period extends ExportPeriod>({
  kind,
  periods,
  shareLabel,
  createFile,
  children,
}: LogExportScreenProps<Period>): ReactNode {
  const { t, language: appLanguage } = useTranslation();
  const [language, setLanguage] = useState(appLanguage);
  const [period, setPeriod] = useState(periods[0]);
  const counts = useEntryCounts();
  const entryCount = counts.status === 'success' ? (counts.data.get(period) ?? 0) : 0;
  const hasLog = counts.status === 'success' && counts.data.get('all') !== 0;

  const periodOptions = periods.map((value) => ({
    value,
    label: value === 'all' ? t('documents.wholeLog') : t('log.period.dayCount', { count: value }),
  }));
  const footer = hasLog && (
    <ShareFooter
      label={shareLabel}
      isDisabled={entryCount === 0}
      createFile={(onProgress) => createFile(language, period, onProgress)}
    />
  );

  return (
    <Screen
      title={t(`documents.${kind}.title`)}
      onBack={navigateBack}
      actions={<ProfileNameBadge />}
    >
      <ScreenBody footer={footer}>
        <FileContentsCard kind={kind} language={language} />
        {counts.status === 'loading' && <SkeletonList rowCount={2} />}
        {counts.status === 'error' && <ErrorState onRetry={counts.retry} />}
        {counts.status === 'success' && !hasLog && <EmptyLog />}
        {hasLog && (
          <>
            <Card className="gap-gap">
              <SegmentedField
                label={t('log.period.label')}
                hint={entryCount > 0 ? t('documents.entryCount', { count: entryCount }) : undefined}

                options={periodOptions}
                value={period}
                onChange={setPeriod}
              />
              {entryCount === 0 && (
                <Banner
                  isAlert
                  tone="neutral"
                  title={t('documents.emptyPeriod')}
                  description={t('documents.emptyPeriodDescription')}
                />
              )}
              <LanguageField value={language} onChange={setLanguage} />
            </Card>
            {children}
            <PrivacyNote />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

function EmptyLog(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bloodDrop"
      title={t('log.empty.title')}
      description={t('documents.emptyLog')}
      action={{
        label: t('log.empty.action'),
        icon: 'plus',
        onPress: () => router.navigate('/entry'),
      }}
    />
  );
}
