import { getRecheckState } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../data/hooks';
import { selectRecentEntries } from '../data/log/slice';
import { selectTargetRange } from '../data/profile/selectors';
import { formatDate, formatRecentTime, useTranslation } from '../i18n';
import { useServices } from '../services/services-context';
import { useNowMs } from '../services/use-now-ms';
import { Button, Card, IconTile, Text, useAnnouncement } from '../ui';
import { RecheckTimerControl } from './recheck-timer-control';

const SECOND_MS = 1000;

type RecheckCardProps = {
  /** Omitted on a screen that has its own glucose field. */
  onEnterReading?: () => void;
  /** Hides the request for a reading; a countdown that still runs stays visible. */
  hasTypedReading?: boolean;
};

/** Counts down from a saved low treatment, then asks for a reading until one is logged. */
export function RecheckCard(props: RecheckCardProps): ReactNode {
  const { getNowMs } = useServices();
  const entries = useAppSelector(selectRecentEntries);
  const { targetLowMgdl } = useAppSelector(selectTargetRange);
  const recheck = getRecheckState({ entries, nowMs: getNowMs(), targetLowMgdl });

  return (
    recheck.kind !== 'none' && (
      <Countdown treatedAtMs={recheck.treatedAtMs} dueAtMs={recheck.dueAtMs} {...props} />
    )
  );
}

type CountdownProps = RecheckCardProps & { treatedAtMs: number; dueAtMs: number };

function Countdown({
  treatedAtMs,
  dueAtMs,
  onEnterReading,
  hasTypedReading,
}: CountdownProps): ReactNode {
  const { t, language } = useTranslation();
  const nowMs = useNowMs(SECOND_MS);
  const remainingSeconds = Math.ceil((dueAtMs - nowMs) / SECOND_MS);
  const elapsedPercent = Math.max(0, (100 * (nowMs - treatedAtMs)) / (dueAtMs - treatedAtMs));
  const isDue = remainingSeconds <= 0;
  const title = t(isDue ? 'recheck.dueTitle' : 'recheck.waitingTitle');
  const caption = isDue
    ? t('recheck.treatedAt', { time: formatRecentTime(treatedAtMs, nowMs, language) })
    : t('recheck.dueAt', { time: formatDate(dueAtMs, 'time', language) });

  useAnnouncement(isDue && !hasTypedReading ? title : null);
  if (isDue && hasTypedReading) return null;

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <IconTile name={isDue ? 'glucoseMeter' : 'timer'} tone={isDue ? 'low' : 'primary'} />
        <View className="flex-1">
          <Text weight="semibold" color={isDue ? 'low' : 'text'}>
            {title}
          </Text>
          <Text size="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        {!isDue && (
          <Text role="timer" isMono size="figure" weight="semibold" color="primary">
            {formatCountdown(remainingSeconds)}
          </Text>
        )}
      </View>
      {!isDue && (
        <>
          <View className="h-1.5 flex-row overflow-hidden rounded-pill bg-primaryContainer">
            <View className="rounded-pill bg-primary" style={{ width: `${elapsedPercent}%` }} />
          </View>
          <RecheckTimerControl remainingSeconds={remainingSeconds} />
        </>
      )}
      {isDue && onEnterReading && (
        <Button isCompact label={t('recheck.enterReading')} onPress={onEnterReading} />
      )}
    </Card>
  );
}

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
