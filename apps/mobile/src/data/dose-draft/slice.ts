import { roundToDecimals, type MeterLimit } from '@miqdar/clinical';
import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { storedDataLoaded } from '../session/actions';
import { settingsChanged } from '../settings/slice';

export type DoseTab = 'meal' | 'correction' | 'low';

/** The inputs that the three dose tabs share, exactly as typed. It is never persisted. */
export type DoseDraft = {
  glucoseText: string;
  meterLimit: MeterLimit | null;
  carbsText: string;
  /** Null until edited; the profile's unrounded target applies. */
  targetText: string | null;
  /** Null until edited; the unrounded prefill applies. */
  activeInsulinText: string | null;
  /** The time from which expiry counts: the last glucose edit, or an earlier override. */
  typedAtMs: number | null;
  /** True from the expiry of a reading until the next glucose edit. */
  hasReadingExpired: boolean;
  /** The log entry that already holds the reading, when the entry form sent it. */
  loggedEntryId: string | null;
};

type GlucoseInput = { text: string; meterLimit: MeterLimit | null };

type TextEdit = PayloadAction<{ text: string; nowMs: number }>;

const initialState: DoseDraft = {
  glucoseText: '',
  meterLimit: null,
  carbsText: '',
  targetText: null,
  activeInsulinText: null,
  typedAtMs: null,
  hasReadingExpired: false,
  loggedEntryId: null,
};

/** Typed numbers lose their meaning when the person or the glucose unit changes. */
export function isDraftResetAction(action: UnknownAction): boolean {
  const isUnitChange = settingsChanged.match(action) && action.payload.unitPref !== undefined;
  return isUnitChange || storedDataLoaded.match(action);
}

export const doseDraftSlice = createSlice({
  name: 'doseDraft',
  initialState,
  reducers: {
    glucoseChanged(state, { payload }: PayloadAction<GlucoseInput & { nowMs: number }>) {
      state.glucoseText = payload.text;
      state.meterLimit = payload.meterLimit;
      state.typedAtMs = payload.nowMs;
      state.hasReadingExpired = false;
      state.loggedEntryId = null;
    },
    loggedReadingSent: (
      state,
      { payload }: PayloadAction<GlucoseInput & { entryId: string; takenAtMs: number }>,
    ) => ({
      ...initialState,
      carbsText: state.carbsText,
      glucoseText: payload.text,
      meterLimit: payload.meterLimit,
      typedAtMs: payload.takenAtMs,
      loggedEntryId: payload.entryId,
    }),
    targetTyped(state, { payload }: TextEdit) {
      state.targetText = payload.text;
      state.typedAtMs ??= payload.nowMs;
    },
    activeInsulinTyped(state, { payload }: TextEdit) {
      state.activeInsulinText = payload.text;
      state.typedAtMs ??= payload.nowMs;
    },
    activeInsulinReset(state) {
      state.activeInsulinText = null;
    },
    carbsTyped(state, { payload: text }: PayloadAction<string>) {
      state.carbsText = text;
    },
    /** Replaces the carbs of Meal dose with grams from Food Search. */
    mealCarbsSent(state, { payload: carbsG }: PayloadAction<number>) {
      state.carbsText = String(roundToDecimals(carbsG, 1));
    },
    draftExpired: (state) => ({
      ...initialState,
      carbsText: state.carbsText,
      hasReadingExpired: state.glucoseText !== '' || state.meterLimit !== null,
    }),
    resultSaved: (_state, _action: PayloadAction<DoseTab>) => initialState,
  },
  extraReducers(builder) {
    builder.addMatcher(isDraftResetAction, () => initialState);
  },
  selectors: {
    selectDoseDraft: (state) => state,
  },
});

export const {
  glucoseChanged,
  loggedReadingSent,
  targetTyped,
  activeInsulinTyped,
  activeInsulinReset,
  carbsTyped,
  mealCarbsSent,
  draftExpired,
  resultSaved,
} = doseDraftSlice.actions;
export const { selectDoseDraft } = doseDraftSlice.selectors;
