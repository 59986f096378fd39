import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RestartBanner } from '../../components/restart-banner';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectActiveProfile } from '../../data/profile/selectors';
import { useTranslation } from '../../i18n';
import { deleteAllData } from '../../store/delete-all-data';
import {
  Button,
  DeleteDialog,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  ScreenBody,
  SectionTitle,
} from '../../ui';
import { DisplayCard } from './display-card';
import { ExchangeGramsRow } from './exchange-grams-row';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { name } = useAppSelector(selectActiveProfile);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <Screen title={t('settings.title')} onBack={navigateBack}>
      <ScreenBody>
        <RestartBanner />
        <ListGroup>
          <ListRow
            icon="person"
            title={name || t('profile.title')}
            subtitle={t('settings.profileDescription')}
            onPress={() => router.navigate('/profile')}
          />
          <ListRow
            icon="people"
            title={t('profile.people.title')}
            subtitle={t('settings.peopleDescription')}
            onPress={() => router.navigate('/people')}
          />
        </ListGroup>

        <SectionTitle>{t('settings.groups.display')}</SectionTitle>
        <DisplayCard />
        <ListGroup>
          <ExchangeGramsRow />
        </ListGroup>

        <SectionTitle>{t('settings.groups.data')}</SectionTitle>
        <ListGroup>
          <ListRow
            icon="share"
            title={t('settings.reports')}
            onPress={() => router.navigate('/export')}
          />
          <ListRow
            icon="download"
            title={t('settings.backup')}
            onPress={() => router.navigate('/backup')}
          />
          <ListRow
            icon="lock"
            title={t('settings.privacy.title')}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon="book"
            title={t('settings.foodSources')}
            onPress={() => router.navigate('/food-sources')}
          />
        </ListGroup>
        <Button
          variant="danger"
          icon="trash"
          label={t('settings.deleteAll.action')}
          onPress={() => setIsDeleteDialogOpen(true)}
          className="mt-2"
        />
      </ScreenBody>

      {isDeleteDialogOpen && (
        <DeleteDialog
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={() => dispatch(deleteAllData())}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
