import { formatGlucose, THRESHOLDS } from '@miqdar/clinical';
import { useAppSelector } from '../../data/hooks';
import { selectTargetRange } from '../../data/profile/selectors';
import { selectGlucoseUnit } from '../../data/settings/slice';
import { useTranslation, type TranslationKey } from '../../i18n';

/** Returns a translator that fills in the glucose thresholds, in the user's unit. */
export function useSafetyText(): (key: TranslationKey) => string {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const { targetLowMgdl } = useAppSelector(selectTargetRange);

  const formatThreshold = (glucoseMgdl: number): string =>
    `${formatGlucose(glucoseMgdl, unit)}\u00a0${t(`glucose.units.${unit}`)}`;
  const thresholds = {
    // The person's own limit, so that the page agrees with the calculator that opened it.
    lowGlucose: formatThreshold(targetLowMgdl),
    severeLowGlucose: formatThreshold(THRESHOLDS.severeLowMgdl),
    highGlucose: formatThreshold(THRESHOLDS.ketoneCheckMgdl),
  };
  return (key) => t(key, thresholds);
}
