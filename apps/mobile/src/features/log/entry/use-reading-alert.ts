import {
  getGlucoseWarning,
  isCurrentReading,
  isLowReading,
  parseGlucose,
  type GlucoseWarning,
} from '@miqdar/clinical';
import { getGlucoseError } from '../../../components/glucose-text';
import { useIsTyping } from '../../../components/use-is-typing';
import { useAppSelector } from '../../../data/hooks';
import { selectTargetRange } from '../../../data/profile/selectors';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import type { EntryFormState } from './use-entry-form';

export type ReadingAlert = {
  /** While true, nothing in this alert is on screen yet. */
  isTyping: boolean;
  isCurrent: boolean;
  isLow: boolean;
  warning: GlucoseWarning | null;
  /** A refused value can be a low in the other unit, so its message does not wait for Save. */
  error: string | undefined;
};

export function useReadingAlert(form: EntryFormState, nowMs: number): ReadingAlert {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const { targetLowMgdl } = useAppSelector(selectTargetRange);
  const { glucose, meterLimit, takenAt } = form.values;
  const isTyping = useIsTyping(glucose) && meterLimit === null;

  const parsed = parseGlucose(glucose, unit);
  const reading = parsed.kind === 'valid' ? parsed.glucoseMgdl : meterLimit;
  const isCurrent = isCurrentReading(takenAt ?? nowMs, nowMs);
  // Opening last week's low must not tell anyone to give sugar now.
  const canAlert = reading !== null && (isCurrent || form.isReadingEdited);

  return {
    isTyping,
    isCurrent,
    isLow: canAlert && isLowReading(reading, targetLowMgdl),
    warning: canAlert ? getGlucoseWarning(reading) : null,
    error: getGlucoseError(parsed, unit, t),
  };
}
