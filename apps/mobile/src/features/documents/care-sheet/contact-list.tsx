import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_CONTACT_COUNT } from '../../../data/documents/emergency-contacts';
import { useAppDispatch } from '../../../data/hooks';
import { saveProfile } from '../../../data/profile/thunks';
import type { EmergencyContact, Profile } from '../../../database/schema';
import { isolateLtr, isolateText, useTranslation } from '../../../i18n';
import { DeleteDialog, IconButton, ListGroup, ListRow } from '../../../ui';
import { ContactSheet } from './contact-sheet';

export function ContactList({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const contacts = profile.emergencyContacts;
  // An index past the last contact adds one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [removedContact, setRemovedContact] = useState<EmergencyContact | null>(null);

  function saveContact(index: number, contact: EmergencyContact): Promise<void> {
    const emergencyContacts = [...contacts];
    emergencyContacts[index] = contact;
    return dispatch(saveProfile(profile.id, { emergencyContacts }));
  }

  async function removeContact(): Promise<void> {
    const emergencyContacts = contacts.filter((contact) => contact !== removedContact);
    await dispatch(saveProfile(profile.id, { emergencyContacts }));
    setRemovedContact(null);
  }

  return (
    <>
      <ListGroup>
        {contacts.map((contact, index) => (
          <ListRow
            key={index}
            title={contact.name}
            subtitle={isolateLtr(contact.phone)}
            trailing={
              <View className="flex-row">
                <IconButton
                  icon="edit"
                  variant="plain"
                  label={t('documents.contacts.editNamed', { name: contact.name })}
                  onPress={() => setEditedIndex(index)}
                />
                <IconButton
                  icon="trash"
                  variant="plain"
                  color="textSecondary"
                  label={t('documents.contacts.deleteNamed', { name: contact.name })}
                  onPress={() => setRemovedContact(contact)}
                />
              </View>
            }
          />
        ))}
        {contacts.length < MAX_CONTACT_COUNT && (
          <ListRow
            icon="plus"
            title={t('documents.contacts.add')}
            subtitle={contacts.length === 0 ? t('documents.contacts.empty') : undefined}
            onPress={() => setEditedIndex(contacts.length)}
          />
        )}
      </ListGroup>
      {editedIndex !== null && (
        <ContactSheet
          contact={contacts[editedIndex]}
          onSave={(contact) => saveContact(editedIndex, contact)}
          onClose={() => setEditedIndex(null)}
        />
      )}
      {removedContact !== null && (
        <DeleteDialog
          title={t('documents.contacts.deleteTitle')}
          message={`${isolateText(removedContact.name)}\n${isolateLtr(removedContact.phone)}`}
          onConfirm={removeContact}
          onCancel={() => setRemovedContact(null)}
        />
      )}
    </>
  );
}
