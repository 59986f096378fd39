import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FactorConfirmDialog } from '../../../components/factor-confirm-dialog';
import { useAppSelector } from '../../../data/hooks';
import { selectActiveProfile } from '../../../data/profile/selectors';
import { useTranslation } from '../../../i18n';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  ListGroup,
  ListRow,
  NumberField,
  ScreenBody,
} from '../../../ui';
import { FactorsCard } from './factors-card';
import { OverridesCard } from './overrides-card';
import { useFactorsForm } from './use-factors-form';

export function FactorsScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useFactorsForm();
  const hasPeriods = useAppSelector(selectActiveProfile).ratioPeriods.length > 0;
  const openPeriods = (): void => router.navigate('/ratio-periods');

  const footer = form.isEdited && (
    <>
      {form.errorMessage !== null && <ErrorBanner message={form.errorMessage} />}
      <View className="flex-row gap-2">
        <Button
          label={t('factors.save')}
          isPending={form.isSaving}
          onPress={form.submitFactors}
          className="flex-1"
        />
        <Button
          variant="secondary"
          label={t('common.discard.confirm')}
          onPress={form.discardEdits}
        />
      </View>
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <Card>
        <NumberField {...form.fields.tdd} hint={t('factors.tddHint')} />
      </Card>
      <FactorsCard factors={form.factors} isEdited={form.isEdited} />
      {hasPeriods && (
        <Banner
          icon="clock"
          title={t('factors.periodsLink')}
          description={t('factors.periodsHint')}
          onPress={openPeriods}
        />
      )}
      <OverridesCard form={form} />
      <ListGroup>
        <ListRow
          icon="target"
          title={t('factors.profileLink')}
          onPress={() => router.navigate('/profile')}
        />
        {!hasPeriods && (
          <ListRow icon="clock" title={t('factors.periodsLink')} onPress={openPeriods} />
        )}
      </ListGroup>
      {form.dialog && <FactorConfirmDialog {...form.dialog} />}
    </ScreenBody>
  );
}
