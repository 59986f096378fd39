import {
  formatGlucose,
  getDisplayLimits,
  type GlucoseUnit,
  type ParsedGlucose,
} from '@miqdar/clinical';
import { isolateLtr, type Translate } from '../i18n';

/** Formats a range without its unit, such as "70–180". */
export function formatGlucoseRange(minMgdl: number, maxMgdl: number, unit: GlucoseUnit): string {
  return isolateLtr(`${formatGlucose(minMgdl, unit)}–${formatGlucose(maxMgdl, unit)}`);
}

/** Returns the user's message for a typed glucose that is refused; an empty field has none. */
export function getGlucoseError(
  parsed: ParsedGlucose,
  unit: GlucoseUnit,
  t: Translate,
): string | undefined {
  if (parsed.kind === 'notANumber') return t('quantity.errors.notANumber');
  if (parsed.kind !== 'rejected') return undefined;

  const { meterLimit, unitHint } = parsed;
  const sentences = [
    meterLimit
      ? t('glucose.errors.outOfRange', getDisplayLimits('glucose', unit))
      : t('glucose.errors.fraction'),
    unitHint && t(`glucose.errors.${unitHint}`),
    meterLimit && t('glucose.errors.useMeterButton', { meterLimit }),
  ];
  return sentences.filter(Boolean).join(' ');
}
