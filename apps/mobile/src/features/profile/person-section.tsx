import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectProfiles } from '../../data/profile/selectors';
import { removeProfile } from '../../data/profile/thunks';
import type { Profile } from '../../database/schema';
import { isolateText, useTranslation } from '../../i18n';
import { Button, DeleteDialog, ListGroup, ListRow, navigateBack } from '../../ui';
import { NameSheet } from '../../components/name-sheet';

export function PersonSection({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasOtherProfiles = useAppSelector(selectProfiles).length > 1;
  const [openModal, setOpenModal] = useState<'name' | 'delete' | null>(null);
  const closeModal = (): void => setOpenModal(null);

  async function deletePerson(): Promise<void> {
    await dispatch(removeProfile(profile.id));
    closeModal();
    navigateBack();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="person"
          title={t('profile.name.label')}
          subtitle={profile.name || t('profile.notSet')}
          onPress={() => setOpenModal('name')}
        />
      </ListGroup>
      {hasOtherProfiles && (
        <Button
          variant="danger"
          icon="trash"
          label={t('profile.people.delete')}
          onPress={() => setOpenModal('delete')}
        />
      )}
      {openModal === 'name' && <NameSheet profile={profile} onClose={closeModal} />}
      {openModal === 'delete' && (
        <DeleteDialog
          title={t('profile.people.deleteTitle', { name: isolateText(profile.name) })}
          message={t('profile.people.deleteMessage')}
          onConfirm={deletePerson}
          onCancel={closeModal}
        />
      )}
    </>
  );
}
