import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { EmergencyContact } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { FormSheet, NumberField, TextField, useFormField } from '../../../ui';
import { createContactSchema } from './contact-schema';

type ContactSheetProps = {
  /** Undefined for a new contact. */
  contact: EmergencyContact | undefined;
  onSave: (contact: EmergencyContact) => Promise<void>;
  onClose: () => void;
};

export function ContactSheet({ contact, onSave, onClose }: ContactSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: contact ?? { name: '', phone: '' },
    resolver: zodResolver(createContactSchema(t)),
  });
  const nameField = useFormField(form.control, 'name');
  const phoneField = useFormField(form.control, 'phone');

  return (
    <FormSheet
      title={t(contact ? 'documents.contacts.edit' : 'documents.contacts.add')}
      form={form}
      onSave={onSave}
      onClose={onClose}
    >
      <TextField
        label={t('documents.contacts.name')}
        placeholder={t('documents.contacts.namePlaceholder')}
        autoCapitalize="words"
        {...nameField}
      />
      <NumberField label={t('documents.contacts.phone')} inputMode="tel" {...phoneField} />
    </FormSheet>
  );
}
