import { FACTOR_NAMES, getOverriddenFactorNames, resolveRaiseFactor } from '@miqdar/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Profile } from '../../database/schema';
import { useTranslation } from '../../i18n';
import { Button, HeroCard, HeroDivider, Text } from '../../ui';
import { FactorRow } from './factor-row';

export function FactorsCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const factors = { ...profile, raiseFactor: resolveRaiseFactor(profile) };
  const overriddenNames = getOverriddenFactorNames(profile);
  const hasFactors = FACTOR_NAMES.some((name) => factors[name] !== null);

  return (
    <HeroCard className="gap-2.5">
      <Text size="subheading" weight="bold" color="onHero">
        {t('profile.factors.title')}
      </Text>
      {hasFactors ? (
        <>
          <FactorRow isOnHero name="tdd" value={profile.tdd} />
          <HeroDivider />
          {FACTOR_NAMES.map((name) => (
            <FactorRow
              key={name}
              isOnHero
              name={name}
              value={factors[name]}
              isOverridden={overriddenNames.includes(name)}
            />
          ))}
        </>
      ) : (
        <Text color="onHeroSecondary">{t('profile.factors.empty')}</Text>
      )}
      <Button
        isCompact
        variant="onBrand"
        icon="edit"
        label={t(hasFactors ? 'profile.factors.edit' : 'profile.factors.set')}
        onPress={() => router.dismissTo('/calculator/factors')}
        className="mt-1 self-start"
      />
    </HeroCard>
  );
}
