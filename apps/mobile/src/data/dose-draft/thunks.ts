import type { GlucoseReading } from '@miqdar/clinical';
import { addEntry } from '../log/thunks';
import type { AppThunk } from '../state';
import { selectMealNote } from './meal-slice';
import { resultSaved, type DoseTab } from './slice';

export type CalculatorResult = {
  tab: DoseTab;
  reading: GlucoseReading;
  carbsG: number | null;
  /** Rapid insulin; 0 is stored as no insulin. */
  insulinUnits: number;
};

/** Writes one log entry for `result`, then clears the draft. */
export function saveResult({ tab, reading, carbsG, insulinUnits }: CalculatorResult): AppThunk {
  return async (dispatch, getState, { getNowMs }) => {
    const hasInsulin = insulinUnits > 0;
    await dispatch(
      addEntry({
        takenAt: getNowMs(),
        glucoseMgdl: typeof reading === 'number' ? reading : null,
        meterLimit: typeof reading === 'number' ? null : reading,
        carbsG,
        insulinUnits: hasInsulin ? insulinUnits : null,
        insulinKind: hasInsulin ? 'rapid' : null,
        context: tab === 'meal' ? 'preMeal' : 'other',
        note: tab === 'meal' ? selectMealNote(getState()) : '',
      }),
    );
    dispatch(resultSaved(tab));
  };
}
