import type { ReactNode } from 'react';
import type { SafetyTopic } from '../../components/safety-topics';
import type { TranslationKey } from '../../i18n';
import type { StepKey } from '../../i18n/step-key';
import { DangerSigns } from './danger-signs';
import { KetoneTable } from './ketone-table';
import { LowAmounts } from './low-amounts';

type SafetyStep = { key: StepKey; content?: ReactNode };
type SafetyPage = { steps: SafetyStep[]; noteKeys: TranslationKey[]; relatedTopic: SafetyTopic };

const DANGER_SIGNS_STEP: SafetyStep = { key: 'safety.dangerSigns', content: <DangerSigns /> };
const KETONE_TABLE_STEP: SafetyStep = { key: 'safety.ketoneTable', content: <KetoneTable /> };

export const SAFETY_PAGES: Record<SafetyTopic, SafetyPage> = {
  low: {
    steps: [
      { key: 'safety.low.steps.give', content: <LowAmounts /> },
      { key: 'safety.low.steps.retest' },
      { key: 'safety.low.steps.repeat' },
      { key: 'safety.low.steps.eat' },
    ],
    noteKeys: [
      'safety.low.notes.serious',
      'safety.low.notes.noInsulin',
      'safety.low.notes.tablets',
      'safety.low.notes.signs',
      'safety.low.notes.team',
    ],
    relatedTopic: 'illness',
  },
  unconscious: {
    steps: [
      { key: 'safety.unconscious.steps.position' },
      { key: 'safety.unconscious.steps.glucagon' },
      { key: 'safety.unconscious.steps.call' },
      { key: 'safety.unconscious.steps.watch' },
      { key: 'safety.unconscious.steps.sugar' },
    ],
    noteKeys: [
      'safety.unconscious.notes.review',
      'safety.unconscious.notes.fasting',
      'safety.unconscious.notes.carers',
    ],
    relatedTopic: 'low',
  },
  ketones: {
    steps: [
      DANGER_SIGNS_STEP,
      KETONE_TABLE_STEP,
      { key: 'safety.ketones.steps.plan' },
      { key: 'safety.noImprovement' },
    ],
    noteKeys: [
      'safety.ketones.notes.washHands',
      'safety.ketones.notes.spoiledInsulin',
      'safety.ketones.notes.exercise',
    ],
    relatedTopic: 'illness',
  },
  illness: {
    steps: [
      DANGER_SIGNS_STEP,
      { key: 'safety.illness.steps.test' },
      KETONE_TABLE_STEP,
      { key: 'safety.ketones.steps.plan' },
      { key: 'safety.illness.steps.drink' },
      { key: 'safety.illness.steps.call' },
      { key: 'safety.noImprovement' },
    ],
    noteKeys: [
      'safety.illness.notes.vomiting',
      'safety.illness.notes.direction',
      'safety.illness.notes.kit',
    ],
    relatedTopic: 'low',
  },
};
