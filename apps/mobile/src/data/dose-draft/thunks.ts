import { getEntryReading, hasCarbs, MINUTE_MS, type GlucoseReading } from '@miqdar/clinical';
import type { LogEntry } from '../../database/schema';
import { selectRecentEntries } from '../log/slice';
import { addEntry, editEntry } from '../log/thunks';
import type { AppThunk, RootState } from '../state';
import { selectMealNote } from './meal-slice';
import { resultSaved, selectDoseDraft, type DoseTab } from './slice';

export type CalculatorResult = {
  tab: DoseTab;
  reading: GlucoseReading | null;
  carbsG: number | null;
  /** Rapid insulin; 0 is stored as no insulin. */
  insulinUnits: number;
};

/**
 * Writes `result` to the log, then clears the draft. Resolves to false, without writing, when the
 * draft is already cleared: a closing sheet still receives taps.
 */
export function saveResult(result: CalculatorResult): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { getNowMs }) => {
    if (selectDoseDraft(getState()).typedAtMs === null) return false;

    const isTreatment = result.tab === 'low' && result.carbsG !== null;
    const loggedLow = isTreatment ? findLoggedLow(getState(), result.reading) : undefined;
    if (loggedLow === undefined) {
      await dispatch(addResultEntry(result));
    } else if (hasCarbs(loggedLow) || getNowMs() - loggedLow.takenAt >= MINUTE_MS) {
      // The recheck counts from the time of the entry that holds the carbs.
      await dispatch(addResultEntry({ ...result, reading: null }));
    } else {
      await dispatch(editEntry(loggedLow.id, { carbsG: result.carbsG }));
    }
    dispatch(resultSaved(result.tab));
    return true;
  };
}

function addResultEntry({ tab, reading, carbsG, insulinUnits }: CalculatorResult): AppThunk {
  return async (dispatch, getState, { getNowMs }) => {
    await dispatch(
      addEntry({
        takenAt: getNowMs(),
        glucoseMgdl: typeof reading === 'number' ? reading : null,
        meterLimit: typeof reading === 'number' ? null : reading,
        carbsG,
        insulinUnits: insulinUnits > 0 ? insulinUnits : null,
        insulinKind: insulinUnits > 0 ? 'rapid' : null,
        context: tab === 'meal' ? 'preMeal' : 'other',
        note: tab === 'meal' ? selectMealNote(getState()) : '',
      }),
    );
  };
}

/** Returns the entry that already holds `reading`, so that it is not logged twice. */
function findLoggedLow(state: RootState, reading: GlucoseReading | null): LogEntry | undefined {
  const { loggedEntryId } = selectDoseDraft(state);
  return selectRecentEntries(state).find(
    // Carbs added to an entry with a rapid dose would make it count as a meal dose.
    (entry) =>
      entry.id === loggedEntryId &&
      getEntryReading(entry) === reading &&
      entry.insulinKind !== 'rapid',
  );
}
