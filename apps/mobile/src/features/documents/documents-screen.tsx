import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileNameBadge } from '../../components/profile-name-badge';
import { useTranslation } from '../../i18n';
import { Card, Icon, navigateBack, Screen, ScreenBody, Text, Touchable } from '../../ui';
import { DOCUMENT_KINDS } from './document-kinds';
import { DocumentPreview } from './document-preview';
import { PrivacyNote } from './privacy-note';

const ROUTES = {
  report: '/export/report',
  careSheet: '/export/care-sheet',
  csv: '/export/csv',
} as const;

export function DocumentsScreen(): ReactNode {
  const { t, language } = useTranslation();
  return (
    <Screen title={t('documents.title')} onBack={navigateBack} actions={<ProfileNameBadge />}>
      <ScreenBody>
        {DOCUMENT_KINDS.map((kind) => (
          <Touchable key={kind} onPress={() => router.navigate(ROUTES[kind])}>
            <Card hasPadding={false} className="flex-row items-center gap-gap p-2.5 pe-card">
              <View className="rounded-tile bg-primaryContainer px-4 py-3.5">
                <DocumentPreview kind={kind} language={language} width={70} />
              </View>
              <View className="flex-1 gap-1">
                <Text size="subheading" weight="semibold">
                  {t(`documents.${kind}.title`)}
                </Text>
                <Text size="label" color="textSecondary">
                  {t(`documents.${kind}.description`)}
                </Text>
              </View>
              <Icon name="chevronForward" color="textSecondary" size={18} />
            </Card>
          </Touchable>
        ))}
        <PrivacyNote />
      </ScreenBody>
    </Screen>
  );
}
