import { SOURCE_CREDITS, type SourceCredit } from '@miqdar/food-catalog';
import type { ReactNode } from 'react';
import { useOpenLink } from '../../components/use-open-link';
import { useTranslation, type Language } from '../../i18n';
import { Banner, Icon, ListGroup, ListRow, navigateBack, Screen, ScreenBody } from '../../ui';

function getCreditTexts(
  credit: SourceCredit,
  language: Language,
): { title: string; subtitle: string } {
  const [title, publisher, license] =
    language === 'ar'
      ? [credit.titleAr, credit.publisherAr, credit.licenseAr]
      : [credit.titleEn, credit.publisherEn, credit.licenseEn];
  return { title, subtitle: license === undefined ? publisher : `${publisher}\n${license}` };
}

export function FoodSourcesScreen(): ReactNode {
  const { t, language } = useTranslation();
  const openLink = useOpenLink();

  return (
    <Screen title={t('foods.sources.title')} onBack={navigateBack}>
      <ScreenBody>
        <Banner
          icon="book"
          title={t('foods.sources.introduction')}
          description={t('foods.sources.limits')}
        />
        <ListGroup>
          {SOURCE_CREDITS.map((credit) => (
            <ListRow
              key={credit.id}
              {...getCreditTexts(credit, language)}
              trailing={<Icon name="externalLink" size={18} />}
              onPress={() => openLink(credit.url)}
            />
          ))}
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
