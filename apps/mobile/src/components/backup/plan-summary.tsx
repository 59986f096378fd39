import { MINUTE_MS } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  countChanges,
  hasChanges,
  SHARED_SECTION_NAMES,
  type RestorePlan,
} from '../../data/backup/restore-plan';
import type { RestorePreview } from '../../data/backup/thunks';
import { formatAge, formatDate, useTranslation } from '../../i18n';
import { useNowMs } from '../../services/use-now-ms';
import { Banner, HeroCard, ListGroup, ListRow, SectionTitle, Text } from '../../ui';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

const SECTION_ICONS = {
  userFoods: 'bowl',
  savedMeals: 'cutlery',
  favoriteFoods: 'star',
  bookmarks: 'bookmark',
} as const;

/** The backup's date, followed by every notice that concerns the restore as a whole. */
export function PlanHeader({ backup: { createdAt }, plan }: RestorePreview): ReactNode {
  const { t, language } = useTranslation();
  const ageMs = useNowMs(MINUTE_MS) - createdAt;
  const isFuture = ageMs < -CLOCK_TOLERANCE_MS;
  const kinds = plan.people.map(({ kind }) => kind);

  return (
    <>
      <HeroCard accessible className="gap-0.5">
        <Text size="label" color="onHeroSecondary">
          {t('backup.preview.madeAt', { time: formatDate(createdAt, 'time', language) })}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-gap gap-y-1">
          <Text size="figure" weight="bold" color="onHero">
            {formatDate(createdAt, 'dayMonthYear', language)}
          </Text>
          {!isFuture && (
            <View className="rounded-pill bg-onBrandOverlay px-2.5 py-1">
              <Text size="caption" weight="semibold" color="onHero">
                {formatAge(ageMs, t)}
              </Text>
            </View>
          )}
        </View>
      </HeroCard>
      {isFuture && (
        <Banner
          tone="high"
          icon="clock"
          title={t('backup.preview.futureTitle')}
          description={t('backup.preview.futureDescription')}
        />
      )}
      {!hasChanges(plan) && (
        <Banner
          isAlert
          icon="check"
          title={t('backup.preview.upToDateTitle')}
          description={t('backup.preview.upToDateDescription')}
        />
      )}
      {kinds.includes('added') && kinds.includes('notInBackup') && (
        <Banner
          icon="people"
          title={t('backup.preview.separateTitle')}
          description={t('backup.preview.separateDescription')}
        />
      )}
      {plan.skippedEntryCount > 0 && (
        <Banner
          tone="high"
          icon="warning"
          title={t('backup.preview.skippedEntries', { skippedCount: plan.skippedEntryCount })}
        />
      )}
    </>
  );
}

export function SharedChangeList({ plan }: { plan: RestorePlan }): ReactNode {
  const { t } = useTranslation();
  const sectionNames = SHARED_SECTION_NAMES.filter((name) => countChanges(plan[name]) > 0);
  if (sectionNames.length === 0) return null;

  return (
    <>
      <SectionTitle>{t('backup.preview.sharedTitle')}</SectionTitle>
      <ListGroup>
        {sectionNames.map((name) => {
          const { added, updated } = plan[name];
          return (
            <ListRow
              key={name}
              icon={SECTION_ICONS[name]}
              title={t(`backup.sections.${name}`)}
              subtitle={
                updated.length > 0
                  ? t('backup.preview.updatedCount', { updatedCount: updated.length })
                  : undefined
              }
              trailing={
                added.length > 0 && (
                  <Text
                    size="subheading"
                    weight="semibold"
                    color="primary"
                    isMono
                  >{`+${added.length}`}</Text>
                )
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
