import {
  classifyGlucose,
  formatGlucose,
  getRecheckState,
  MINUTE_MS,
  THRESHOLDS,
  type GlucoseReading,
} from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GlucoseClassBadge } from '../../../components/glucose-badge';
import { RecheckCard } from '../../../components/recheck-card';
import { useAppSelector } from '../../../data/hooks';
import { getTargetRange, selectTargetRange } from '../../../data/profile/selectors';
import { useTranslation } from '../../../i18n';
import { Banner, Card, ListGroup, SaveButton, Text } from '../../../ui';
import type { DoseSnapshot } from '../use-dose-snapshot';
import { useSaveResult } from '../use-save-result';
import { SafetyPageRow } from './safety-page-row';

type LowGuidanceProps = { snapshot: DoseSnapshot; reading: GlucoseReading | null };

/** The content of Low treatment while `reading` is missing or is not a low. */
export function LowGuidance({ snapshot, reading }: LowGuidanceProps): ReactNode {
  const { t } = useTranslation();
  const { profile, entries, unit, nowMs } = snapshot;
  const recheck = getRecheckState({ entries, nowMs, targetLowMgdl: profile.targetLow });
  const isRecentlyTreated =
    recheck.kind !== 'none' &&
    nowMs - recheck.treatedAtMs <= THRESHOLDS.recentLowMinutes * MINUTE_MS;
  const isInRange =
    reading !== null && classifyGlucose(reading, getTargetRange(profile)) === 'inRange';
  const lowLimit = {
    targetLow: formatGlucose(profile.targetLow, unit),
    unit: t(`glucose.units.${unit}`),
  };

  return (
    <>
      {reading !== null && (
        <NotLowCard
          reading={reading}
          description={t('calculator.low.notLowDescription', lowLimit)}
        />
      )}
      {isRecentlyTreated && isInRange && (
        <Banner
          icon="bowl"
          title={t('safety.low.steps.eat.title')}
          description={t('safety.low.steps.eat.description')}
        />
      )}
      <RecheckCard hasTypedReading={reading !== null} />
      {reading === null && !isRecentlyTreated && (
        <Banner
          icon="cup"
          title={t('calculator.low.emptyTitle')}
          description={t('calculator.low.emptyDescription', lowLimit)}
        />
      )}
      <ListGroup>
        <SafetyPageRow topic="unconscious" title={t('calculator.low.cannotSwallow')} />
        <SafetyPageRow topic="low" title={t('calculator.low.steps')} />
      </ListGroup>
    </>
  );
}

type NotLowCardProps = { reading: GlucoseReading; description: string };

function NotLowCard({ reading, description }: NotLowCardProps): ReactNode {
  const { t } = useTranslation();
  const targetRange = useAppSelector(selectTargetRange);
  const saveAction = useSaveResult();

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text size="subheading" weight="semibold" className="flex-1">
          {t('calculator.low.notLow')}
        </Text>
        <GlucoseClassBadge glucoseClass={classifyGlucose(reading, targetRange)} />
      </View>
      <Text size="label" color="textSecondary">
        {description}
      </Text>
      <SaveButton
        label={t('calculator.low.saveReading')}
        isPending={saveAction.isPending}
        hasFailed={saveAction.hasFailed}
        onPress={() => saveAction.run({ tab: 'low', reading, carbsG: null, insulinUnits: 0 })}
        className="mt-1"
      />
    </Card>
  );
}
