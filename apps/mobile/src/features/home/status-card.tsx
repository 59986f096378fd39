import { roundToDecimals } from '@miqdar/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MISSING_VALUE } from '../../components/quantity-text';
import type { LogEntry } from '../../database/schema';
import { formatRecentTime, useTranslation } from '../../i18n';
import { Button, HeroCard, HeroDivider, Icon, Text } from '../../ui';
import { LastReading } from './last-reading';
import { useHomeStatus } from './use-home-status';

export function StatusCard(): ReactNode {
  const { t, language } = useTranslation();
  const { nowMs, readings, lastRapidEntry, lastBasalEntry, activeInsulinUnits } = useHomeStatus();
  const lastReading = readings.at(-1);

  function formatDoseTime(entry: LogEntry | undefined): string {
    return entry ? formatRecentTime(entry.takenAt, nowMs, language) : t('home.notLogged');
  }

  return (
    <HeroCard className="gap-2.5">
      {lastReading ? (
        <LastReading lastReading={lastReading} readings={readings} nowMs={nowMs} />
      ) : (
        <ReadingPrompt />
      )}
      {(lastReading ?? lastRapidEntry ?? lastBasalEntry) && (
        <>
          <HeroDivider />
          <View className="flex-row flex-wrap justify-between gap-2">
            <InsulinFigure
              label={t('home.lastRapid')}
              insulinUnits={lastRapidEntry?.insulinUnits ?? null}
              caption={formatDoseTime(lastRapidEntry)}
            />
            <InsulinFigure
              label={t('home.lastBasal')}
              insulinUnits={lastBasalEntry?.insulinUnits ?? null}
              caption={formatDoseTime(lastBasalEntry)}
            />
            <InsulinFigure
              label={t('home.activeInsulin')}
              insulinUnits={roundToDecimals(activeInsulinUnits, 1)}
              caption={t('home.activeInsulinCaption')}
            />
          </View>
        </>
      )}
    </HeroCard>
  );
}

function ReadingPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-gap py-1">
      <View className="flex-row items-center gap-gap">
        <View className="flex-1 gap-1">
          <Text size="heading" weight="bold" color="onHero">
            {t('home.empty.title')}
          </Text>
          <Text size="label" color="onHeroSecondary">
            {t('home.empty.description')}
          </Text>
        </View>
        <View className="h-16 w-16 items-center justify-center rounded-pill bg-onBrandOverlay">
          <Icon name="glucoseMeter" color="onHero" size={34} />
        </View>
      </View>
      <Button
        isCompact
        variant="onBrand"
        icon="plus"
        label={t('home.empty.action')}
        onPress={() => router.navigate('/entry')}
        className="self-start"
      />
    </View>
  );
}

type InsulinFigureProps = { label: string; insulinUnits: number | null; caption: string };

function InsulinFigure({ label, insulinUnits, caption }: InsulinFigureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible>
      <Text size="caption" color="onHeroSecondary">
        {label}
      </Text>
      <View className="flex-row items-baseline gap-1">
        <Text
          size="heading"
          weight="semibold"
          isMono
          color={insulinUnits === null ? 'onHeroSecondary' : 'onHero'}
        >
          {insulinUnits ?? MISSING_VALUE}
        </Text>
        {insulinUnits !== null && (
          <Text size="caption" color="onHero">
            {t('quantity.unitsWord', { count: insulinUnits })}
          </Text>
        )}
      </View>
      <Text size="caption" color="onHeroSecondary">
        {caption}
      </Text>
    </View>
  );
}
