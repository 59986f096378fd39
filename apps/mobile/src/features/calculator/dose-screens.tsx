import { getGlucoseWarning, THRESHOLDS } from '@miqdar/clinical';
import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { GlucoseWarningBanner } from '../../components/glucose-warning-banner';
import { useIsTyping } from '../../components/use-is-typing';
import { selectHasFactorEdits } from '../../data/dose-draft/factor-edits-slice';
import type { DoseTab } from '../../data/dose-draft/slice';
import { useAppSelector } from '../../data/hooks';
import { useTranslation } from '../../i18n';
import { Banner, ScreenBody } from '../../ui';
import { DoseForm } from './dose-form';
import { InsulinResult } from './dose/insulin-result';
import { evaluateDose, parseDoseInputs, type InsulinOutcome } from './evaluate-dose';
import { LowGuidance } from './low/low-guidance';
import { LowResult } from './low/low-result';
import { useDoseSnapshot } from './use-dose-snapshot';

const AWAITING_GLUCOSE: InsulinOutcome = { kind: 'pending', cause: 'glucose' };

export function MealDoseScreen(): ReactNode {
  return <DoseScreen tab="meal" />;
}

export function CorrectionScreen(): ReactNode {
  return <DoseScreen tab="correction" />;
}

export function LowTreatmentScreen(): ReactNode {
  return <DoseScreen tab="low" />;
}

/** The tabs share one draft, so a hidden tab would repeat every announcement and haptic. */
function DoseScreen({ tab }: { tab: DoseTab }): ReactNode {
  const isActive = useNavigationState((state) => state.routes[state.index]?.name === tab);
  return isActive && <DoseScreenContent tab={tab} />;
}

function DoseScreenContent({ tab }: { tab: DoseTab }): ReactNode {
  const { t } = useTranslation();
  const snapshot = useDoseSnapshot();
  const hasFactorEdits = useAppSelector(selectHasFactorEdits);
  const isTypingGlucose = useIsTyping(snapshot.draft.glucoseText);
  const isWaitingForPause = isTypingGlucose && snapshot.draft.meterLimit === null;

  const inputs = parseDoseInputs(snapshot, tab);
  const evaluated = evaluateDose(snapshot, inputs);
  const outcome = evaluated.kind === 'low' && isWaitingForPause ? AWAITING_GLUCOSE : evaluated;
  const reading = isWaitingForPause ? null : inputs.reading;
  const warning = reading === null ? null : getGlucoseWarning(reading);
  const isLow = outcome.kind === 'low';

  return (
    <ScreenBody>
      {warning && <GlucoseWarningBanner warning={warning} />}
      {isLow && (
        <Banner
          isAlert
          tone="low"
          icon="lowGlucose"
          // The keyboard can cover the result card, so the banner repeats the amount.
          title={t('calculator.low.banner', { carbsG: outcome.plan.carbsG })}
          description={t('calculator.low.bannerRecheck', { minutes: THRESHOLDS.recheckMinutes })}
        />
      )}
      <DoseForm tab={tab} snapshot={snapshot} inputs={inputs} isLow={isLow} />
      {snapshot.draft.hasReadingExpired && (
        <Banner
          tone="neutral"
          icon="clock"
          title={t('calculator.expired.title', { minutes: THRESHOLDS.glucoseExpiryMinutes })}
          // Nothing, not even an unlogged dose, comes before treating a low.
          description={tab === 'low' ? undefined : t('calculator.expired.description')}
        />
      )}
      {hasFactorEdits && outcome.kind === 'dose' && tab !== 'low' && (
        <Banner
          tone="high"
          icon="warning"
          title={t('factors.unsavedWarning')}
          onPress={() => router.navigate('/calculator/factors')}
        />
      )}
      {isLow && <LowResult snapshot={snapshot} outcome={outcome} />}
      {!isLow && tab === 'low' && <LowGuidance snapshot={snapshot} reading={reading} />}
      {!isLow && tab !== 'low' && <InsulinResult tab={tab} snapshot={snapshot} outcome={outcome} />}
    </ScreenBody>
  );
}
