import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../data/hooks';
import { selectExchangeGrams, selectGlucoseUnit } from '../../data/settings/slice';
import { useTranslation } from '../../i18n';
import {
  Button,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  ScreenBody,
  SectionTitle,
  StepList,
} from '../../ui';
import { GUIDE_PAGES } from './guide-pages';
import { createGuideValues } from './guide-text';
import { PhoneFrame } from './previews/parts';

export function HowToScreen(): ReactNode {
  const { t } = useTranslation();
  const { topic } = useLocalSearchParams<{ topic: string }>();
  const unit = useAppSelector(selectGlucoseUnit);
  const exchangeGrams = useAppSelector(selectExchangeGrams);

  const pageIndex = GUIDE_PAGES.findIndex((page) => page.topic === topic);
  const page = GUIDE_PAGES[pageIndex];
  if (page === undefined) return <Redirect href="/guide" />;

  const nextPage = GUIDE_PAGES[pageIndex + 1];
  const values = createGuideValues({ unit, exchangeGrams }, t);
  const screenTitle = t(page.screen.titleKey);

  return (
    <Screen title={t(`guide.${page.topic}.title`)} onBack={navigateBack}>
      <ScreenBody>
        <StepList
          header={
            <PhoneFrame title={screenTitle}>
              <page.Preview />
            </PhoneFrame>
          }
          steps={page.stepKeys.map((key) => ({
            title: t(`${key}.title`, values),
            description: t(`${key}.description`, values),
          }))}
        />
        <Button
          variant="secondary"
          label={t('guide.open', { name: screenTitle })}
          onPress={() => router.navigate(page.screen.path)}
        />
        {nextPage && (
          <>
            <SectionTitle>{t('guide.next')}</SectionTitle>
            <ListGroup>
              <ListRow
                icon={nextPage.icon}
                title={t(`guide.${nextPage.topic}.title`)}
                subtitle={t(`guide.${nextPage.topic}.summary`)}
                onPress={() => router.replace(`/how-to/${nextPage.topic}`)}
              />
            </ListGroup>
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
