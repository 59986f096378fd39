import type { ColorName } from '@miqdar/design-tokens';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTyping } from '../../components/use-is-typing';
import { useAppSelector } from '../../data/hooks';
import { selectDisplayedProfileName } from '../../data/profile/selectors';
import { useTranslation, type Translate } from '../../i18n';
import { Badge, Icon, Text, useAnnouncement } from '../../ui';
import type { DoseSnapshot } from './use-dose-snapshot';

/** Names the factors that a result used; null for a profile without ratio periods. */
export function getPeriodName({ profile, factors }: DoseSnapshot, t: Translate): string | null {
  if (profile.ratioPeriods.length === 0) return null;
  return factors.period?.name ?? t('calculator.usualFactors');
}

type ResultHeadingProps = { title: string; color: ColorName; periodName: string | null };

/** Names the result, its ratio period and, with two or more people, the person it is for. */
export function ResultHeading({ title, color, periodName }: ResultHeadingProps): ReactNode {
  const profileName = useAppSelector(selectDisplayedProfileName);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-1">
      <Text size="label" color={color} className="shrink">
        {title}
      </Text>
      {(profileName !== null || periodName !== null) && (
        <View className="shrink flex-row gap-1">
          {profileName !== null && (
            <View className="shrink">
              <Badge label={profileName} tone="primary" icon="person" />
            </View>
          )}
          {periodName !== null && (
            <View className="shrink">
              <Badge label={periodName} tone="primary" icon="clock" />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

type ResultFigureProps = { title: string; value: number; unitWord: string; color: ColorName };

/** The amount to give. It is announced once it has stopped changing. */
export function ResultFigure({ title, value, unitWord, color }: ResultFigureProps): ReactNode {
  const label = `${title}: ${value} ${unitWord}`;
  const isChanging = useIsTyping(label);
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && !isChanging ? label : null);

  return (
    <View accessible role="summary" aria-label={label} className="flex-row items-baseline gap-2">
      <Text isMono size="result" weight="semibold" color={color}>
        {value}
      </Text>
      <Text size="heading" weight="semibold" color={color}>
        {unitWord}
      </Text>
    </View>
  );
}

export function DoctorReviewLine({ color }: { color: ColorName }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="stethoscope" color={color} size={16} />
      <Text size="label" weight="semibold" color={color} className="flex-1">
        {t('common.reviewWithDoctor')}
      </Text>
    </View>
  );
}
