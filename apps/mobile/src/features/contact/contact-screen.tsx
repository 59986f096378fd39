import { zodResolver } from '@hookform/resolvers/zod';
import { INBOX_LIMITS, messageFieldsSchema, type MessageFields } from '@miqdar/api-contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { object, pipe, string, transform, type input } from 'zod/mini';
import { parseOptionalNumber, PrivacyNote, SenderNameField } from '../../components/inbox-form';
import { OfflineBanner } from '../../components/offline-banner';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectLastSenderName } from '../../data/outbox/slice';
import { enqueueMessage } from '../../data/outbox/thunks';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/services-context';
import {
  Button,
  Card,
  navigateBack,
  NumberField,
  SaveButton,
  Screen,
  ScreenBody,
  useAsyncAction,
  useDiscardGuard,
  useFormField,
} from '../../ui';
import { MedicalNote } from './medical-note';
import { QuestionField } from './question-field';

const AGE_LIMITS = { min: INBOX_LIMITS.minChildAge, max: INBOX_LIMITS.maxChildAge };

const typedFieldsSchema = pipe(
  object({ name: string(), childAge: string(), body: string() }),
  transform((texts): input<typeof messageFieldsSchema> => ({
    ...texts,
    childAge: parseOptionalNumber(texts.childAge),
  })),
);
const resolver = zodResolver(pipe(typedFieldsSchema, messageFieldsSchema));

export function ContactScreen(): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const dispatch = useAppDispatch();
  const lastSenderName = useAppSelector(selectLastSenderName);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: lastSenderName, childAge: '', body: '' },
    resolver,
  });
  const nameField = useFormField(control, 'name');
  const childAgeField = useFormField(control, 'childAge');
  const bodyField = useFormField(control, 'body');
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);

  const { run: sendMessage, ...sendState } = useAsyncAction(async (fields: MessageFields) => {
    await dispatch(enqueueMessage(fields));
    playHaptic('save');
    disableGuard();
    router.dismissTo('/messages');
  });

  return (
    <Screen
      title={t('common.sections.contact')}
      onBack={navigateBack}
      actions={
        <Button
          isCompact
          variant="secondary"
          label={t('contact.messages.title')}
          onPress={() => router.navigate('/messages')}
        />
      }
    >
      <ScreenBody
        footer={
          <SaveButton
            label={t('outbox.send')}
            {...sendState}
            onPress={handleSubmit((fields) => sendMessage(fields))}
          />
        }
      >
        <OfflineBanner description={t('outbox.offlineDescription')} />
        <MedicalNote />
        <Card className="gap-gap">
          <View className="flex-row flex-wrap gap-gap">
            <SenderNameField className="grow basis-[145px]" {...nameField} />
            <NumberField
              label={t('contact.childAge')}
              unit={t('contact.years')}
              className="grow basis-[145px]"
              {...childAgeField}
              error={childAgeField.error && t('contact.errors.childAge', AGE_LIMITS)}
            />
          </View>
          <QuestionField {...bodyField} />
        </Card>
        <PrivacyNote>{t('contact.privacy')}</PrivacyNote>
      </ScreenBody>
      {discardDialog}
    </Screen>
  );
}
