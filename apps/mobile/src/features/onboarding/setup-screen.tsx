import { useState, type ReactNode } from 'react';
import { RestoreScreen } from '../../components/backup/restore-screen';
import { useRestoreFlow } from '../../components/backup/use-restore-flow';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectPreferences } from '../../data/preferences/slice';
import { changeLanguage } from '../../data/preferences/thunks';
import { completeSetup } from '../../data/session/thunks';
import { selectExchangeGrams, selectGlucoseUnit } from '../../data/settings/slice';
import { changeSettings } from '../../data/settings/thunks';
import type { UnitSettings } from '../../database/schema';
import type { Language } from '../../i18n';
import { DisclaimerStep } from './disclaimer-step';
import { UnitsStep } from './units-step';
import { WelcomeStep } from './welcome-step';

type Step = 'welcome' | 'units' | 'disclaimer';

export function SetupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { isLanguageChosen } = useAppSelector(selectPreferences);
  const unitPref = useAppSelector(selectGlucoseUnit);
  const exchangeGrams = useAppSelector(selectExchangeGrams);
  // Choosing a language can reload the app, after which setup resumes at the next step.
  const [step, setStep] = useState<Step>(isLanguageChosen ? 'units' : 'welcome');
  const [choices, setChoices] = useState<UnitSettings>({ unitPref, exchangeGrams });
  const restoreFlow = useRestoreFlow();

  async function chooseLanguage(language: Language): Promise<void> {
    await dispatch(changeLanguage(language));
    setStep('units');
  }

  function chooseUnits(newChoices: UnitSettings): void {
    setChoices(newChoices);
    setStep('disclaimer');
  }

  async function startRestore(): Promise<void> {
    // The preview compares the backup's units with the stored ones.
    await dispatch(changeSettings(choices));
    restoreFlow.pickFile();
  }

  if (restoreFlow.step !== null) {
    return (
      <RestoreScreen
        flow={restoreFlow}
        onFinish={() => dispatch(completeSetup({ unitPref, exchangeGrams }))}
      />
    );
  }

  switch (step) {
    case 'welcome':
      return <WelcomeStep onChooseLanguage={chooseLanguage} />;
    case 'units':
      return (
        <UnitsStep
          initialChoices={choices}
          onBack={() => setStep('welcome')}
          onContinue={chooseUnits}
        />
      );
    case 'disclaimer':
      return (
        <DisclaimerStep
          onBack={() => setStep('units')}
          onAccept={() => dispatch(completeSetup(choices))}
          onRestore={startRestore}
        />
      );
  }
}
