import {
  convertFromMgdl,
  FACTOR_NAMES,
  ISF_CONSTANT_MGDL,
  type FactorName,
} from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeFactor } from '../../../components/factor-text';
import { useAppSelector } from '../../../data/hooks';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import { Button, Card, NumberField, Text } from '../../../ui';
import type { FactorsForm } from './use-factors-form';

export function OverridesCard({ form }: { form: FactorsForm }): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const { fields, factors } = form;
  const hasOverrides = FACTOR_NAMES.some((name) => fields[name].value !== '');

  function getHint(name: FactorName): string {
    const override = factors === null || fields[name].value === '' ? null : factors[name];
    return override === null
      ? t(`factors.formulas.${name}`, { constant: convertFromMgdl(ISF_CONSTANT_MGDL, unit) })
      : describeFactor(name, override, unit, t);
  }

  return (
    <Card className="gap-gap">
      <View>
        <Text role="heading" size="subheading" weight="semibold">
          {t('factors.overridesTitle')}
        </Text>
        <Text size="label" color="textSecondary">
          {t('factors.overridesHint')}
        </Text>
      </View>
      {FACTOR_NAMES.map((name) => (
        <NumberField key={name} {...fields[name]} hint={getHint(name)} />
      ))}
      {hasOverrides && fields.tdd.value !== '' && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('factors.clearOverrides')}
          onPress={form.clearOverrides}
        />
      )}
    </Card>
  );
}
