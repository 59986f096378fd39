import { findLastRapidDose, roundToDecimals } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatUnits } from '../../../components/quantity-text';
import { activeInsulinReset } from '../../../data/dose-draft/slice';
import { useAppDispatch } from '../../../data/hooks';
import { formatRecentTime, useTranslation } from '../../../i18n';
import { IconButton, Text } from '../../../ui';
import type { DoseInputs } from '../evaluate-dose';
import type { DoseSnapshot } from '../use-dose-snapshot';

type ActiveInsulinCaptionProps = { snapshot: DoseSnapshot; inputs: DoseInputs };

export function ActiveInsulinCaption({ snapshot, inputs }: ActiveInsulinCaptionProps): ReactNode {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  const lastDose = findLastRapidDose(snapshot.entries);
  const isEdited = snapshot.draft.activeInsulinText !== null;
  const fullUnits = roundToDecimals(inputs.prefill.fullUnits, 2);
  const isLimited = !isEdited && roundToDecimals(inputs.prefill.defaultUnits, 2) < fullUnits;

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text size="caption" color="textSecondary">
          {lastDose === null
            ? t(isEdited ? 'calculator.activeInsulin.noneLogged' : 'calculator.activeInsulin.none')
            : t('calculator.activeInsulin.lastDose', {
                dose: formatUnits(lastDose.insulinUnits, t),
                time: formatRecentTime(lastDose.takenAtMs, snapshot.nowMs, language),
              })}
        </Text>
        {fullUnits > 0 && (
          <Text size="caption" color="textSecondary">
            {t(`calculator.activeInsulin.${isLimited ? 'limited' : 'stillActive'}`, {
              dose: formatUnits(fullUnits, t),
            })}
          </Text>
        )}
      </View>
      {isEdited && (
        <IconButton
          icon="refresh"
          variant="tinted"
          label={t('calculator.activeInsulin.reset')}
          onPress={() => dispatch(activeInsulinReset())}
        />
      )}
    </View>
  );
}
