import { useState, type ReactNode } from 'react';
import { NameSheet } from '../../components/name-sheet';
import { useAppSelector } from '../../data/hooks';
import { selectActiveProfile } from '../../data/profile/selectors';
import { useTranslation } from '../../i18n';
import { Banner } from '../../ui';

export function MissingNameBanner({ description }: { description: string }): ReactNode {
  const { t } = useTranslation();
  const profile = useAppSelector(selectActiveProfile);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {profile.name === '' && (
        <Banner
          icon="person"
          title={t('documents.addName')}
          description={description}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <NameSheet profile={profile} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
