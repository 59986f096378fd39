import {
  formatQuantity,
  MINUTES_PER_HOUR,
  roundToDecimals,
  type DoseIncrement,
} from '@miqdar/clinical';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { formatGlucoseRange } from '../../components/glucose-text';
import { ProfileNameBadge } from '../../components/profile-name-badge';
import {
  createOptionalQuantitySchema,
  createQuantitySchema,
} from '../../components/quantity-schema';
import { QuantitySheet } from '../../components/quantity-sheet';
import { formatGrams, formatHours } from '../../components/quantity-text';
import { SavedChoiceField } from '../../components/saved-choice-field';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectActiveProfile } from '../../data/profile/selectors';
import { saveProfile, type ProfileChanges } from '../../data/profile/thunks';
import { selectGlucoseUnit } from '../../data/settings/slice';
import { useTranslation } from '../../i18n';
import { Card, ListGroup, ListRow, navigateBack, Screen, ScreenBody } from '../../ui';
import { FactorsCard } from './factors-card';
import { PersonSection } from './person-section';
import { TargetsSheet } from './targets-sheet';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const unit = useAppSelector(selectGlucoseUnit);
  const [openSheet, setOpenSheet] = useState<'targets' | 'duration' | 'lowAmount' | null>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const saveChanges = (changes: ProfileChanges): Promise<void> =>
    dispatch(saveProfile(profile.id, changes));

  const durationHours = roundToDecimals(profile.insulinDurationMinutes / MINUTES_PER_HOUR, 2);
  const periodCount = profile.ratioPeriods.length;
  const targetsSummary = t('profile.targets.summary', {
    target: formatQuantity('targetDefault', profile.targetDefault, unit),
    range: formatGlucoseRange(profile.targetLow, profile.targetHigh, unit),
    unit: t(`glucose.units.${unit}`),
  });

  return (
    <Screen title={t('profile.title')} onBack={navigateBack} actions={<ProfileNameBadge />}>
      <ScreenBody>
        <FactorsCard profile={profile} />
        <ListGroup>
          <ListRow
            icon="target"
            title={t('profile.targets.title')}
            subtitle={targetsSummary}
            onPress={() => setOpenSheet('targets')}
          />
          <ListRow
            icon="clock"
            title={t('profile.periods.title')}
            subtitle={
              periodCount === 0
                ? t('profile.periods.none')
                : t('profile.periods.count', { count: periodCount })
            }
            onPress={() => router.navigate('/ratio-periods')}
          />
          <ListRow
            icon="timer"
            title={t('profile.duration.title')}
            subtitle={formatHours(profile.insulinDurationMinutes, t)}
            onPress={() => setOpenSheet('duration')}
          />
          <ListRow
            icon="lowGlucose"
            tone="low"
            title={t('profile.lowAmount.title')}
            subtitle={
              profile.doctorLowCarbsG === null
                ? t('profile.notSet')
                : formatGrams(profile.doctorLowCarbsG, t)
            }
            onPress={() => setOpenSheet('lowAmount')}
          />
        </ListGroup>
        <Card>
          <SavedChoiceField<DoseIncrement>
            label={t('profile.increment.label')}
            hint={t('profile.increment.hint')}
            options={[
              { value: 0.5, label: t('profile.increment.half') },
              { value: 1, label: t('profile.increment.whole') },
            ]}
            value={profile.doseIncrementUnits}
            onSave={(doseIncrementUnits) => saveChanges({ doseIncrementUnits })}
          />
        </Card>
        <PersonSection profile={profile} />
      </ScreenBody>

      {openSheet === 'targets' && <TargetsSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'duration' && (
        <QuantitySheet
          title={t('profile.duration.title')}
          label={t('profile.duration.label')}
          hint={t('profile.duration.hint')}
          unit={t('profile.duration.unit')}
          initialValue={durationHours}
          schema={createQuantitySchema('insulinDurationHours', unit, t)}
          onSave={(hours) =>
            saveChanges({ insulinDurationMinutes: Math.round(hours * MINUTES_PER_HOUR) })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'lowAmount' && (
        <QuantitySheet
          title={t('profile.lowAmount.title')}
          label={t('profile.lowAmount.label')}
          hint={t('profile.lowAmount.hint')}
          unit={t('quantity.gramsSymbol')}
          initialValue={profile.doctorLowCarbsG}
          schema={createOptionalQuantitySchema('doctorLowCarbs', unit, t)}
          onSave={(doctorLowCarbsG) => saveChanges({ doctorLowCarbsG })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
