import {
  calculateFactors,
  FACTOR_NAMES,
  formatQuantity,
  getOverriddenFactorNames,
  parseQuantity,
  type FactorName,
  type GlucoseUnit,
  type ParsedQuantity,
  type ProfileFactors,
} from '@miqdar/clinical';
import type { FactorEdits } from '../../../data/dose-draft/factor-edits-slice';

export type FactorFieldName = FactorName | 'tdd';

type FactorInput = { text: string; parsed: ParsedQuantity };

export type FactorsEvaluation = {
  /** The daily dose and the three overrides. An empty override follows its formula. */
  inputs: Record<FactorFieldName, FactorInput>;
  /** Null while any input is invalid. */
  factors: ProfileFactors | null;
};

/** Applies `edits` to `savedFactors`. A field that was not edited keeps its unrounded value. */
export function evaluateFactors(
  savedFactors: ProfileFactors,
  edits: FactorEdits,
  unit: GlucoseUnit,
): FactorsEvaluation {
  const typedNames: FactorFieldName[] = ['tdd', ...getOverriddenFactorNames(savedFactors)];

  function readInput(name: FactorFieldName): FactorInput {
    const text = edits[name];
    if (text !== undefined) return { text, parsed: parseQuantity(name, text, unit) };
    const value = typedNames.includes(name) ? savedFactors[name] : null;
    return value === null
      ? { text: '', parsed: { kind: 'empty' } }
      : { text: formatQuantity(name, value, unit), parsed: { kind: 'valid', value } };
  }

  const inputs = {
    tdd: readInput('tdd'),
    carbRatio: readInput('carbRatio'),
    isf: readInput('isf'),
    raiseFactor: readInput('raiseFactor'),
  };
  const isValid = Object.values(inputs).every(
    ({ parsed }) => parsed.kind === 'valid' || parsed.kind === 'empty',
  );
  if (!isValid) return { inputs, factors: null };

  const tdd = getValue(inputs.tdd);
  const derived = tdd === null ? { carbRatio: null, isf: null } : calculateFactors(tdd);
  return {
    inputs,
    factors: {
      tdd,
      carbRatio: getValue(inputs.carbRatio) ?? derived.carbRatio,
      isf: getValue(inputs.isf) ?? derived.isf,
      raiseFactor: getValue(inputs.raiseFactor),
      typedFactorNames: FACTOR_NAMES.filter((name) => getValue(inputs[name]) !== null),
    },
  };
}

/** A dose needs carbRatio and isf together; a raise factor alone serves Low treatment. */
export function canSaveFactors({ carbRatio, isf, raiseFactor }: ProfileFactors): boolean {
  if (carbRatio === null && isf === null) return raiseFactor !== null;
  return carbRatio !== null && isf !== null;
}

function getValue({ parsed }: FactorInput): number | null {
  return parsed.kind === 'valid' ? parsed.value : null;
}
