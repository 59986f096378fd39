import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countRecords } from '../../data/backup/repository';
import { SHARED_SECTION_NAMES } from '../../data/backup/restore-plan';
import { useAppSelector } from '../../data/hooks';
import { selectLogRevision } from '../../data/log/slice';
import { useDatabaseQuery } from '../../data/use-database-query';
import { useTranslation } from '../../i18n';
import { Card, ErrorState, HeroCard, HeroDivider, Text } from '../../ui';

const SECTION_NAMES = ['profiles', 'entries', ...SHARED_SECTION_NAMES] as const;

/** Says what a backup made now would hold. */
export function ContentsCard(): ReactNode {
  const { t } = useTranslation();
  const counts = useDatabaseQuery(countRecords, useAppSelector(selectLogRevision));
  if (counts.status === 'error') {
    return (
      <Card>
        <ErrorState onRetry={counts.retry} />
      </Card>
    );
  }

  return (
    <HeroCard className="gap-gap">
      <View className="gap-1">
        <Text role="heading" size="heading" weight="bold" color="onHero">
          {t('backup.create.title')}
        </Text>
        <Text size="label" color="onHeroSecondary">
          {t('backup.create.description')}
        </Text>
      </View>
      <HeroDivider />
      <View aria-busy={counts.status === 'loading'} className="flex-row flex-wrap gap-y-2.5">
        {SECTION_NAMES.map((name) => (
          <View key={name} accessible className="w-[33%] items-start pe-1">
            <Text size="caption" color="onHeroSecondary">
              {t(`backup.sections.${name}`)}
            </Text>
            {counts.status === 'success' ? (
              <Text size="heading" weight="semibold" color="onHero" isMono>
                {counts.data[name]}
              </Text>
            ) : (
              <View className="my-[3px] h-5 w-10 rounded-checkbox bg-onBrandOverlay" />
            )}
          </View>
        ))}
      </View>
    </HeroCard>
  );
}
