import { getDoseSizeReasons, parseQuantity, type DoseSizeReason } from '@miqdar/clinical';
import { useState } from 'react';
import { getQuantityError } from '../../../components/quantity-text';
import { useTranslation } from '../../../i18n';
import type { DoseOutcome } from '../evaluate-dose';
import type { DoseSnapshot } from '../use-dose-snapshot';
import { useSaveResult } from '../use-save-result';

export type SaveDoseOptions = {
  tab: 'meal' | 'correction';
  snapshot: DoseSnapshot;
  outcome: DoseOutcome;
};

type UnconfirmedDose = { insulinUnits: number; reasons: DoseSizeReason[] };

type SaveDose = {
  field: { value: string; error: string | undefined; onChangeText: (text: string) => void };
  dialog: (UnconfirmedDose & { onConfirm: () => void; onCancel: () => void }) | null;
  isDirty: boolean;
  isPending: boolean;
  hasFailed: boolean;
  submitDose: () => void;
};

export function useSaveDose({ tab, snapshot, outcome }: SaveDoseOptions): SaveDose {
  const { t } = useTranslation();
  const { profile, entries, unit, nowMs } = snapshot;
  const { input, dose } = outcome;
  const [text, setText] = useState(String(dose.totalUnits));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [unconfirmedDose, setUnconfirmedDose] = useState<UnconfirmedDose | null>(null);
  const { run, isPending, hasFailed } = useSaveResult();
  const parsed = parseQuantity('givenInsulin', text, unit);

  function saveDose(insulinUnits: number): void {
    setUnconfirmedDose(null);
    const carbsG = tab === 'meal' ? input.carbsG : null;
    void run({ tab, reading: input.glucoseMgdl, carbsG, insulinUnits });
  }

  function submitDose(): void {
    setIsSubmitted(true);
    if (parsed.kind !== 'valid') return;

    const reasons = getDoseSizeReasons({
      totalUnits: parsed.value,
      tdd: profile.tdd,
      carbRatio: profile.carbRatio ?? input.carbRatio,
      entries,
      nowMs,
    });
    // An amount up to the calculated total has already passed its confirmation.
    if (parsed.value > dose.totalUnits && reasons.length > 0) {
      setUnconfirmedDose({ insulinUnits: parsed.value, reasons });
    } else {
      saveDose(parsed.value);
    }
  }

  return {
    field: {
      value: text,
      error: isSubmitted ? getQuantityError('givenInsulin', parsed, t) : undefined,
      onChangeText: setText,
    },
    dialog: unconfirmedDose && {
      ...unconfirmedDose,
      onConfirm: () => saveDose(unconfirmedDose.insulinUnits),
      onCancel: () => setUnconfirmedDose(null),
    },
    isDirty: text !== String(dose.totalUnits),
    isPending,
    hasFailed,
    submitDose,
  };
}
