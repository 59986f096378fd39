import { THRESHOLDS } from '@miqdar/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RecheckCard } from '../../../components/recheck-card';
import { openSafetyPage } from '../../../components/safety-topics';
import { useTranslation } from '../../../i18n';
import { Button, ListGroup, ListRow, SaveButton } from '../../../ui';
import type { LowOutcome } from '../evaluate-dose';
import type { DoseSnapshot } from '../use-dose-snapshot';
import { useSaveResult } from '../use-save-result';
import { LowTreatmentCard } from './low-treatment-card';
import { SafetyPageRow } from './safety-page-row';

type LowResultProps = { snapshot: DoseSnapshot; outcome: LowOutcome };

export function LowResult({ snapshot, outcome: { reading, plan } }: LowResultProps): ReactNode {
  const { t } = useTranslation();
  const saveAction = useSaveResult();

  return (
    <>
      <LowTreatmentCard snapshot={snapshot} plan={plan} />
      <Button
        isCompact
        variant="danger"
        icon="warning"
        label={t('calculator.low.cannotSwallow')}
        onPress={() => openSafetyPage('unconscious')}
      />
      <SaveButton
        icon="timer"
        label={t('calculator.low.save', { minutes: THRESHOLDS.recheckMinutes })}
        isPending={saveAction.isPending}
        hasFailed={saveAction.hasFailed}
        onPress={() =>
          saveAction.run({ tab: 'low', reading, carbsG: plan.carbsG, insulinUnits: 0 })
        }
      />
      <RecheckCard hasTypedReading />
      <ListGroup>
        {!plan.isDoctorAmount && (
          <ListRow
            icon="stethoscope"
            title={t('calculator.low.askDoctor')}
            subtitle={t('calculator.low.askDoctorDescription')}
            onPress={() => router.navigate('/profile')}
          />
        )}
        <SafetyPageRow topic="low" title={t('calculator.low.steps')} />
      </ListGroup>
    </>
  );
}
