import { useState, type ReactNode } from 'react';
import { createQuantitySchema } from '../../components/quantity-schema';
import { QuantitySheet } from '../../components/quantity-sheet';
import { formatGrams } from '../../components/quantity-text';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectExchangeGrams, selectGlucoseUnit } from '../../data/settings/slice';
import { changeSettings } from '../../data/settings/thunks';
import { useTranslation } from '../../i18n';
import { ListRow } from '../../ui';

export function ExchangeGramsRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectGlucoseUnit);
  const savedGrams = useAppSelector(selectExchangeGrams);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="bowl"
        title={t('quantity.exchangeGrams')}
        subtitle={formatGrams(savedGrams, t)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <QuantitySheet
          title={t('settings.exchangePoints')}
          label={t('quantity.exchangeGrams')}
          hint={t('quantity.exchangeGramsHint')}
          unit={t('quantity.gramsSymbol')}
          initialValue={savedGrams}
          schema={createQuantitySchema('exchangeGrams', unit, t)}
          onSave={(exchangeGrams) => dispatch(changeSettings({ exchangeGrams }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
