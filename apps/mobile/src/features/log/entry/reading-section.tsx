import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GlucoseField, MeterLimitChips } from '../../../components/glucose-field';
import { GlucoseWarningBanner } from '../../../components/glucose-warning-banner';
import { useTranslation } from '../../../i18n';
import { Banner, Card, FieldError, useFormField } from '../../../ui';
import type { EntryFormState } from './use-entry-form';
import type { ReadingAlert } from './use-reading-alert';

type ReadingSectionProps = {
  form: EntryFormState;
  alert: ReadingAlert;
  autoFocus: boolean;
  /** Undefined while a save is pending. */
  onTreatLow: (() => void) | undefined;
  children: ReactNode;
};

export function ReadingSection(props: ReadingSectionProps): ReactNode {
  const { form, alert, autoFocus, onTreatLow, children } = props;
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
      {!alert.isTyping && alert.warning && <GlucoseWarningBanner warning={alert.warning} />}
      {!alert.isTyping && alert.isLow && (
        <Banner
          isAlert={alert.warning === null}
          tone="low"
          icon="lowGlucose"
          title={t('log.entry.low.action')}
          description={t(alert.isCurrent ? 'log.entry.low.current' : 'log.entry.low.expired')}
          onPress={onTreatLow}
        />
      )}
      {children}
    </Card>
  );
}
