import { formatGlucose, type ConfirmationReason } from '@miqdar/clinical';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { describeDoseSizeReason } from '../../../components/dose-size-dialog';
import { formatUnits } from '../../../components/quantity-text';
import { ReasonList } from '../../../components/reason-list';
import { formatDate, useTranslation, type Translator } from '../../../i18n';
import { Button, Card, Icon, Text, useAnnouncement } from '../../../ui';

type ConfirmationPromptProps = { reasons: ConfirmationReason[]; onConfirm: () => void };

/** Replaces a withheld total. It is not a dialog, which would interrupt typing. */
export function ConfirmationPrompt({ reasons, onConfirm }: ConfirmationPromptProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? t('calculator.confirmation.title') : null);

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <Icon name="shield" color="high" />
        <Text role="heading" size="subheading" weight="semibold" className="flex-1">
          {t('calculator.confirmation.title')}
        </Text>
      </View>
      <ReasonList messages={reasons.map((reason) => describeReason(reason, translator))} />
      <Button
        label={t('calculator.confirmation.confirm')}
        onPress={() => {
          Keyboard.dismiss();
          onConfirm();
        }}
      />
    </Card>
  );
}

function describeReason(reason: ConfirmationReason, { t, language }: Translator): string {
  switch (reason.kind) {
    case 'largeDose':
    case 'largeShareOfTdd':
      return describeDoseSizeReason(reason, t);
    case 'largeMeal':
      return t('calculator.confirmation.largeMeal', { carbsG: reason.carbsG });
    case 'highMmolGlucose':
      return t('calculator.confirmation.highMmolGlucose', {
        value: formatGlucose(reason.glucoseMgdl, 'mmol'),
        smallerValue: formatGlucose(reason.glucoseMgdl / 10, 'mmol'),
      });
    case 'recentRapidDose':
      return t('calculator.confirmation.recentRapidDose', {
        dose: formatUnits(reason.dose.insulinUnits, t),
        time: formatDate(reason.dose.takenAtMs, 'time', language),
      });
    case 'correctionAfterLow':
      return t('calculator.confirmation.correctionAfterLow', {
        time: formatDate(reason.lowTakenAtMs, 'time', language),
      });
  }
}
