import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../data/hooks';
import { selectActiveProfile } from '../../data/profile/selectors';
import { useTranslation } from '../../i18n';
import { Banner } from '../../ui';

export function MissingNameBanner({ description }: { description: string }): ReactNode {
  const { t } = useTranslation();
  const profile = useAppSelector(selectActiveProfile);
  return (
    profile.name === '' && (
      <Banner
        icon="person"
        title={t('documents.addName')}
        description={description}
        onPress={() => router.navigate('/profile')}
      />
    )
  );
}
