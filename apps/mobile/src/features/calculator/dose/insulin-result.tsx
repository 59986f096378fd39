import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Button, Card, IconTile, Text } from '../../../ui';
import type { InsulinOutcome, PendingCause } from '../evaluate-dose';
import type { DoseSnapshot } from '../use-dose-snapshot';
import { ConfirmationPrompt } from './confirmation-prompt';
import { DoseCard } from './dose-card';
import { SaveDoseSheet } from './save-dose-sheet';

type InsulinResultProps = {
  tab: 'meal' | 'correction';
  snapshot: DoseSnapshot;
  outcome: InsulinOutcome;
};

export function InsulinResult({ tab, snapshot, outcome }: InsulinResultProps): ReactNode {
  const { t } = useTranslation();
  // Any change creates a new snapshot, which withdraws the confirmation and closes the sheet.
  const [confirmedSnapshot, setConfirmedSnapshot] = useState<DoseSnapshot | null>(null);
  const [savingSnapshot, setSavingSnapshot] = useState<DoseSnapshot | null>(null);

  if (outcome.kind === 'missingFactors') return <MissingFactorsCard />;
  if (outcome.kind === 'pending') return <PendingCard cause={outcome.cause} />;
  if (outcome.reasons.length > 0 && confirmedSnapshot !== snapshot) {
    return (
      <ConfirmationPrompt
        reasons={outcome.reasons}
        onConfirm={() => setConfirmedSnapshot(snapshot)}
      />
    );
  }
  return (
    <>
      <DoseCard hasMeal={tab === 'meal'} snapshot={snapshot} outcome={outcome} />
      <Button label={t('calculator.dose.save')} onPress={() => setSavingSnapshot(snapshot)} />
      {savingSnapshot === snapshot && (
        <SaveDoseSheet
          tab={tab}
          snapshot={snapshot}
          outcome={outcome}
          onClose={() => setSavingSnapshot(null)}
        />
      )}
    </>
  );
}

function MissingFactorsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="items-center gap-1.5">
      <IconTile name="calculator" size={48} />
      <Text size="subheading" weight="semibold" isCentered className="mt-1">
        {t('calculator.missingFactors.title')}
      </Text>
      <Text size="label" color="textSecondary" isCentered>
        {t('calculator.missingFactors.description')}
      </Text>
      <Button
        label={t('calculator.missingFactors.action')}
        onPress={() => router.navigate('/calculator/factors')}
        className="mt-2 self-stretch"
      />
    </Card>
  );
}

function PendingCard({ cause }: { cause: PendingCause }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-gap rounded-hero border border-dashed border-inputBorder px-6 py-8">
      <IconTile name={cause === 'meterHigh' ? 'stethoscope' : 'syringe'} size={48} />
      <Text color="textSecondary" isCentered>
        {t(`calculator.dose.pending.${cause}`)}
      </Text>
    </View>
  );
}
