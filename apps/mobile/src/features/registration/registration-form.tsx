import { INBOX_LIMITS, RELATIONS, type RegistrationFields } from '@miqdar/api-contract';
import { type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { PrivacyNote, SenderNameField } from '../../components/inbox-form';
import { OfflineBanner } from '../../components/offline-banner';
import { useAppDispatch } from '../../data/hooks';
import { enqueueRegistration } from '../../data/outbox/thunks';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/services-context';
import {
  Banner,
  Card,
  Checkbox,
  FieldError,
  NumberField,
  SaveButton,
  ScreenBody,
  SegmentedField,
  useAsyncAction,
  useDiscardGuard,
  useFormField,
} from '../../ui';
import { CountryField } from './country-field';
import { useRegistrationForm } from './use-registration-form';

export function RegistrationForm({ onSubmitted }: { onSubmitted: () => void }): ReactNode {
  const { t } = useTranslation();
  const { getNowMs, playHaptic } = useServices();
  const dispatch = useAppDispatch();
  const yearLimits = {
    min: INBOX_LIMITS.minChildBirthYear,
    max: new Date(getNowMs()).getFullYear(),
  };

  const { control, handleSubmit, formState } = useRegistrationForm(yearLimits.max);
  const nameField = useFormField(control, 'name');
  const { field: countryField } = useController({
    control,
    name: 'country',
    rules: { deps: 'phone' },
  });
  const phoneField = useFormField(control, 'phone');
  const { field: relationField } = useController({ control, name: 'relation' });
  const birthYearField = useFormField(control, 'childBirthYear');
  const { field: consentField } = useController({ control, name: 'consent' });
  const { errors, isDirty } = formState;
  const { discardDialog } = useDiscardGuard(isDirty);

  const { run: sendDetails, ...sendState } = useAsyncAction(async (fields: RegistrationFields) => {
    await dispatch(enqueueRegistration(fields));
    playHaptic('save');
    onSubmitted();
  });

  const footer = (
    <>
      {/* The checkbox can be scrolled out of view, so its error stays beside the button. */}
      {errors.consent && <FieldError message={t('registration.errors.consent')} />}
      <SaveButton
        label={t('outbox.send')}
        {...sendState}
        onPress={handleSubmit((fields) => sendDetails(fields))}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <OfflineBanner description={t('outbox.offlineDescription')} />
      <Banner
        icon="person"
        title={t('registration.heading')}
        description={t('registration.description')}
      />
      <Card className="gap-gap">
        <SenderNameField {...nameField} />
        <CountryField
          value={countryField.value}
          error={errors.country && t('registration.errors.country')}
          onChange={countryField.onChange}
        />
        <NumberField
          label={t('registration.phone')}
          hint={t(
            countryField.value === 'other'
              ? 'registration.internationalPhoneHint'
              : 'registration.localPhoneHint',
          )}
          inputMode="tel"
          autoComplete="tel"
          {...phoneField}
          error={phoneField.error && t('registration.errors.phone')}
        />
        <View className="flex-row flex-wrap gap-gap">
          <SegmentedField
            label={t('registration.relation')}
            className="grow basis-[170px]"
            options={RELATIONS.map((value) => ({
              value,
              label: t(`registration.relations.${value}`),
            }))}
            value={relationField.value}
            onChange={relationField.onChange}
          />
          {relationField.value === 'parent' && (
            <NumberField
              label={t('registration.childBirthYear')}
              inputMode="numeric"
              className="grow basis-[125px]"
              {...birthYearField}
              error={birthYearField.error && t('registration.errors.childBirthYear', yearLimits)}
            />
          )}
        </View>
      </Card>
      <Card>
        <Checkbox
          label={t('registration.consent')}
          isChecked={consentField.value}
          onChange={consentField.onChange}
        />
      </Card>
      <PrivacyNote>{t('registration.privacy')}</PrivacyNote>
      {discardDialog}
    </ScreenBody>
  );
}
