import { findRatioPeriod, MINUTE_MS } from '@miqdar/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileNameBadge } from '../../components/profile-name-badge';
import { useAppSelector } from '../../data/hooks';
import { selectActiveProfile } from '../../data/profile/selectors';
import { formatMinuteRange, getMinuteOfDay, useTranslation } from '../../i18n';
import { useNowMs } from '../../services/use-now-ms';
import {
  Badge,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  ScreenBody,
} from '../../ui';
import { FactorRow } from './factor-row';

export function RatioPeriodsScreen(): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const profile = useAppSelector(selectActiveProfile);
  const nowMs = useNowMs(MINUTE_MS);
  const currentPeriod = findRatioPeriod(profile.ratioPeriods, getMinuteOfDay(nowMs));

  return (
    <Screen title={t('profile.periods.title')} onBack={navigateBack} actions={<ProfileNameBadge />}>
      <ScreenBody
        footer={
          <Button
            icon="plus"
            label={t('profile.periods.add')}
            onPress={() => router.navigate('/ratio-period')}
          />
        }
      >
        {profile.ratioPeriods.map((period) => (
          <PeriodCard
            key={period.id}
            title={period.name}
            subtitle={formatMinuteRange(period, translator)}
            factors={period}
            isCurrent={period === currentPeriod}
            onPress={() =>
              router.navigate({ pathname: '/ratio-period', params: { id: period.id } })
            }
          />
        ))}
        {profile.ratioPeriods.length === 0 ? (
          <EmptyState
            icon="clock"
            title={t('profile.periods.none')}
            description={t('profile.periods.emptyDescription')}
          />
        ) : (
          <PeriodCard
            title={t('profile.periods.otherTimes')}
            factors={profile}
            isCurrent={currentPeriod === null}
            onPress={() => router.dismissTo('/calculator/factors')}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

type PeriodCardProps = {
  title: string;
  subtitle?: string;
  factors: { carbRatio: number | null; isf: number | null };
  isCurrent: boolean;
  onPress: () => void;
};

function PeriodCard({ factors, isCurrent, ...rowProps }: PeriodCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="clock"
        trailing={isCurrent ? <Badge tone="primary" label={t('profile.periods.now')} /> : undefined}
        {...rowProps}
      />
      <View className="gap-1.5 px-card py-3">
        <FactorRow name="carbRatio" value={factors.carbRatio} />
        <FactorRow name="isf" value={factors.isf} />
      </View>
    </ListGroup>
  );
}
