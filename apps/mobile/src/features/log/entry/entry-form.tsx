import type { ReactNode } from 'react';
import { ProfileNameBadge } from '../../../components/profile-name-badge';
import type { LogEntry } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { useNowMs } from '../../../services/use-now-ms';
import {
  Button,
  ErrorBanner,
  navigateBack,
  Screen,
  ScreenBody,
  useDiscardGuard,
} from '../../../ui';
import { DeleteEntryButton } from './delete-entry-button';
import { DetailsSection } from './details-section';
import { DoseSection } from './dose-section';
import { InvalidFieldNotice } from './invalid-field-notice';
import { ReadingSection } from './reading-section';
import { TimeFields } from './time-fields';
import { useEntryForm } from './use-entry-form';
import { useEntrySubmission } from './use-entry-submission';
import { useReadingAlert } from './use-reading-alert';

const CLOCK_INTERVAL_MS = 10_000;

/** Edits `entry`, or adds one when it is null. */
export function EntryForm({ entry }: { entry: LogEntry | null }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const form = useEntryForm(entry);
  const alert = useReadingAlert(form, nowMs);
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty);
  const submission = useEntrySubmission({ entry, form, alert, disableGuard });
  const hasLowAction = alert.isLow && !alert.isTyping;

  const actions = (
    <>
      <ProfileNameBadge />
      {entry && <DeleteEntryButton entry={entry} nowMs={nowMs} disableGuard={disableGuard} />}
    </>
  );
  const footer = (
    <>
      {submission.hasFailed && <ErrorBanner message={t('common.saveFailed')} />}
      <InvalidFieldNotice errors={form.errors} />
      {hasLowAction && (
        <Button
          icon="lowGlucose"
          label={t('log.entry.low.saveAndTreat')}
          isDisabled={submission.isPending}
          onPress={submission.treatLow}
        />
      )}
      <Button
        variant={hasLowAction ? 'secondary' : 'primary'}
        label={t('common.save')}
        isPending={submission.isPending}
        isDisabled={submission.isSaved}
        onPress={submission.saveEntry}
      />
    </>
  );

  return (
    <Screen
      title={t(entry ? 'log.entry.editTitle' : 'log.entry.addTitle')}
      onBack={navigateBack}
      actions={actions}
    >
      <ScreenBody footer={footer}>
        <ReadingSection form={form} alert={alert} autoFocus={entry === null}>
          <TimeFields form={form} nowMs={nowMs} />
        </ReadingSection>
        <DoseSection form={form} />
        <DetailsSection form={form} />
      </ScreenBody>
      {submission.dialogs}
      {discardDialog}
    </Screen>
  );
}
