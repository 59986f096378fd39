import type { IconName } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation, type Language, type TranslationKey } from '../../i18n';
import { HeroCard, Icon, Text } from '../../ui';
import type { DocumentKind } from './document-kinds';
import { DocumentPreview } from './document-preview';

const CONTENTS: Record<DocumentKind, { icon: IconName; key: TranslationKey }[]> = {
  report: [
    { icon: 'target', key: 'documents.report.summary' },
    { icon: 'lineChart', key: 'documents.report.chart' },
    { icon: 'book', key: 'documents.report.logbook' },
  ],
  careSheet: [
    { icon: 'lowGlucose', key: 'documents.careSheet.low' },
    { icon: 'syringe', key: 'documents.careSheet.tables' },
    { icon: 'phone', key: 'documents.careSheet.phones' },
  ],
  csv: [
    { icon: 'calendar', key: 'documents.csv.times' },
    { icon: 'bloodDrop', key: 'documents.csv.values' },
    { icon: 'edit', key: 'documents.csv.notes' },
  ],
};

export function FileContentsCard({
  kind,
  language,
}: {
  kind: DocumentKind;
  language: Language;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard className="flex-row items-center gap-card">
      <View className="flex-1 gap-2.5">
        <Text role="heading" size="label" color="onHeroSecondary">
          {t('documents.contentsTitle')}
        </Text>
        {CONTENTS[kind].map(({ icon, key }) => (
          <View key={key} className="flex-row gap-2">
            <Icon name={icon} color="onHeroSecondary" size={18} />
            <Text size="label" weight="semibold" color="onHero" className="flex-1">
              {t(key)}
            </Text>
          </View>
        ))}
      </View>
      <DocumentPreview kind={kind} language={language} width={100} />
    </HeroCard>
  );
}
