import {
  calculatePortionWeight,
  canWeighFood,
  type Food,
  type Portion,
} from '@miqdar/food-catalog';
import { useState } from 'react';
import { AMOUNT_LIMITS } from '../../../data/foods/limits';
import { useTranslation } from '../../../i18n';
import { getAmountError, parseAmount } from '../field-rules';

const AMOUNTS = {
  servings: { name: 'multiplier', step: 0.5 },
  weight: { name: 'weightG', step: 10 },
} as const;

type PortionDraft = { kind: Portion['kind']; text: string };

export type PortionInput = PortionDraft & {
  /** Null while `text` is not a valid amount. */
  portion: Portion | null;
  error: string | undefined;
  /** The stepper's neighbouring amounts; null where there is none within the limits. */
  previousAmount: number | null;
  nextAmount: number | null;
  setText: (text: string) => void;
  setKind: (kind: Portion['kind']) => void;
};

function createDraft(portion: Portion): PortionDraft {
  const amount = portion.kind === 'weight' ? portion.weightG : portion.multiplier;
  return { kind: portion.kind, text: String(amount) };
}

function createPortion(kind: Portion['kind'], amount: number): Portion {
  return kind === 'weight' ? { kind, weightG: amount } : { kind, multiplier: amount };
}

export function usePortion(food: Food, initialPortion: Portion): PortionInput {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => createDraft(initialPortion));
  // A weighed recipe may since have been divided into servings, which grams cannot measure.
  const { kind, text }: PortionDraft =
    draft.kind === 'weight' && !canWeighFood(food) ? { kind: 'servings', text: '' } : draft;

  const { name, step } = AMOUNTS[kind];
  const amount = parseAmount(name, text);
  const portion = amount === null ? null : createPortion(kind, amount);
  const stepCount = (amount ?? 0) / step;
  const previousAmount = (Math.ceil(stepCount) - 1) * step;
  const nextAmount = (Math.floor(stepCount) + 1) * step;

  function setKind(nextKind: Portion['kind']): void {
    if (nextKind === kind) return;
    const weightG = portion ? calculatePortionWeight(food, portion) : food.servingG;
    setDraft({ kind: nextKind, text: nextKind === 'weight' ? String(weightG) : '1' });
  }

  return {
    kind,
    text,
    portion,
    error: amount === null ? getAmountError(name, text, t) : undefined,
    previousAmount: previousAmount >= AMOUNT_LIMITS[name].min ? previousAmount : null,
    nextAmount: nextAmount <= AMOUNT_LIMITS[name].max ? nextAmount : null,
    setText: (nextText) => setDraft({ kind, text: nextText }),
    setKind,
  };
}
