import { formatGlucose } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DoseSizeDialog } from '../../../components/dose-size-dialog';
import { ProfileNameBadge } from '../../../components/profile-name-badge';
import { formatUnits } from '../../../components/quantity-text';
import { useTranslation } from '../../../i18n';
import { NumberField, SaveButton, Sheet, Text } from '../../../ui';
import { FactTile } from '../fact-tile';
import { useSaveDose, type SaveDoseOptions } from './use-save-dose';

type SaveDoseSheetProps = SaveDoseOptions & { onClose: () => void };

export function SaveDoseSheet({ tab, snapshot, outcome, onClose }: SaveDoseSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSaveDose({ tab, snapshot, outcome });
  const { unit } = snapshot;
  const { input, dose } = outcome;

  return (
    <Sheet isDirty={form.isDirty} onClose={onClose}>
      <View className="flex-row items-center gap-2">
        <Text role="heading" size="heading" weight="bold" className="flex-1">
          {t('calculator.saveSheet.title')}
        </Text>
        <ProfileNameBadge />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <FactTile
          icon="bloodDrop"
          title={`${formatGlucose(input.glucoseMgdl, unit)} ${t(`glucose.units.${unit}`)}`}
          caption={t('calculator.fields.glucose')}
        />
        {tab === 'meal' && (
          <FactTile
            icon="bowl"
            title={`${input.carbsG} ${t('quantity.gramsSymbol')}`}
            caption={t('calculator.fields.carbs')}
          />
        )}
      </View>
      <NumberField
        {...form.field}
        selectTextOnFocus
        label={t('calculator.saveSheet.givenLabel')}
        hint={t('calculator.saveSheet.givenHint', { dose: formatUnits(dose.totalUnits, t) })}
        unit={t('quantity.unitsSymbol')}
      />
      <SaveButton
        label={t('common.save')}
        isPending={form.isPending}
        hasFailed={form.hasFailed}
        onPress={form.submitDose}
      />
      {form.dialog && <DoseSizeDialog {...form.dialog} />}
    </Sheet>
  );
}
