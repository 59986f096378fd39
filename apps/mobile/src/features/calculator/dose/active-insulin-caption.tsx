import { findLastRapidDose, roundToDecimals, type DefaultActiveInsulin } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatUnits } from '../../../components/quantity-text';
import { activeInsulinReset } from '../../../data/dose-draft/slice';
import { useAppDispatch } from '../../../data/hooks';
import { formatRecentTime, useTranslation, type Translator } from '../../../i18n';
import { IconButton, Text } from '../../../ui';
import type { DoseSnapshot } from '../use-dose-snapshot';

type ActiveInsulinCaptionProps = { snapshot: DoseSnapshot; prefill: DefaultActiveInsulin };

export function ActiveInsulinCaption({ snapshot, prefill }: ActiveInsulinCaptionProps): ReactNode {
  const translator = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <View className="flex-row items-center gap-2">
      <Text size="caption" color="textSecondary" className="flex-1">
        {describeActiveInsulin(snapshot, prefill, translator)}
      </Text>
      {snapshot.draft.activeInsulinText !== null && (
        <IconButton
          icon="refresh"
          variant="tinted"
          label={translator.t('calculator.activeInsulin.reset')}
          onPress={() => dispatch(activeInsulinReset())}
        />
      )}
    </View>
  );
}

function describeActiveInsulin(
  { draft, entries, nowMs }: DoseSnapshot,
  prefill: DefaultActiveInsulin,
  { t, language }: Translator,
): string {
  const isEdited = draft.activeInsulinText !== null;
  const lastDose = findLastRapidDose(entries);
  if (lastDose === null) {
    return t(isEdited ? 'calculator.activeInsulin.noneLogged' : 'calculator.activeInsulin.none');
  }

  const fullUnits = roundToDecimals(prefill.fullUnits, 2);
  const summary = t('calculator.activeInsulin.lastDose', {
    dose: formatUnits(lastDose.insulinUnits, t),
    time: formatRecentTime(lastDose.takenAtMs, nowMs, language),
    activeDose: formatUnits(fullUnits, t),
  });
  const isLimited = !isEdited && roundToDecimals(prefill.defaultUnits, 2) < fullUnits;
  return isLimited ? `${summary} ${t('calculator.activeInsulin.limited')}` : summary;
}
