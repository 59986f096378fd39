import { THRESHOLDS } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GlucoseField, MeterLimitChips } from '../../../components/glucose-field';
import { GlucoseWarningBanner } from '../../../components/glucose-warning-banner';
import { useTranslation } from '../../../i18n';
import { Banner, Card, FieldError, Text, useFormField } from '../../../ui';
import type { EntryFormState } from './use-entry-form';
import type { ReadingAlert } from './use-reading-alert';

type ReadingSectionProps = {
  form: EntryFormState;
  alert: ReadingAlert;
  autoFocus: boolean;
  children: ReactNode;
};

export function ReadingSection({
  form,
  alert,
  autoFocus,
  children,
}: ReadingSectionProps): ReactNode {
  const { t } = useTranslation();
  const { error: submitError, ...glucoseField } = useFormField(form.control, 'glucose');
  const error = submitError ?? (alert.isTyping ? undefined : alert.error);

  return (
    <Card className="gap-gap">
      <View className="gap-1">
        <View className="flex-row items-end gap-2">
          <GlucoseField
            {...glucoseField}
            label={t('log.columns.glucose')}
            meterLimit={form.values.meterLimit}
            isInvalid={error !== undefined}
            autoFocus={autoFocus}
            onChangeText={(text) => {
              form.updateValue('glucose', text);
              form.updateValue('meterLimit', null);
            }}
            className="flex-1"
          />
          <View className="pb-1">
            <MeterLimitChips
              value={form.values.meterLimit}
              onChange={(meterLimit) => {
                form.updateValue('glucose', '');
                form.updateValue('meterLimit', meterLimit);
              }}
            />
          </View>
        </View>
        {error !== undefined && <FieldError message={error} />}
      </View>
      {!alert.isTyping && <AlertBanners alert={alert} />}
      {children}
    </Card>
  );
}

function AlertBanners({
  alert: { warning, isLow, isCurrent },
}: {
  alert: ReadingAlert;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {warning !== null && <GlucoseWarningBanner warning={warning} />}
      {warning === null && isLow && (
        <Banner
          isAlert
          tone="low"
          icon="lowGlucose"
          title={t('log.entry.low.title')}
          description={t('log.entry.low.advice', { minutes: THRESHOLDS.recheckMinutes })}
        />
      )}
      {isLow && !isCurrent && (
        <Text size="label" color="textSecondary">
          {t('log.entry.low.expired')}
        </Text>
      )}
    </>
  );
}
