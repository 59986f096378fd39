import {
  COUNTRY_CODES,
  COUNTRY_NAMES,
  INBOX_LIMITS,
  RELATIONS,
  type CountryCode,
  type RegistrationFields,
} from '@miqdar/api-contract';
import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PrivacyNote, SenderNameField, SendFooter } from '../../components/inbox-form';
import { OfflineBanner } from '../../components/offline-banner';
import { useAppDispatch } from '../../data/hooks';
import { enqueueRegistration } from '../../data/outbox/thunks';
import { useTranslation, type Language } from '../../i18n';
import { useServices } from '../../services/services-context';
import {
  Banner,
  Card,
  Checkbox,
  Field,
  FieldError,
  NumberField,
  ScreenBody,
  SegmentedControl,
  Select,
  useAsyncAction,
  useDiscardGuard,
  useFormField,
  type Option,
} from '../../ui';
import { useRegistrationForm } from './use-registration-form';

export function RegistrationForm({ onSubmitted }: { onSubmitted: () => void }): ReactNode {
  const { t, language } = useTranslation();
  const { getNowMs, playHaptic } = useServices();
  const dispatch = useAppDispatch();
  const yearLimits = {
    min: INBOX_LIMITS.minChildBirthYear,
    max: new Date(getNowMs()).getFullYear(),
  };
  const countryOptions = useMemo(() => createCountryOptions(language), [language]);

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
      <SendFooter {...sendState} onSend={handleSubmit((fields) => sendDetails(fields))} />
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
        <Field
          label={t('registration.country')}
          error={errors.country && t('registration.errors.country')}
        >
          <Select
            accessibilityLabel={t('registration.country')}
            placeholder={t('registration.countryPlaceholder')}
            options={countryOptions}
            value={countryField.value}
            onChange={countryField.onChange}
          />
        </Field>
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
        <Field label={t('registration.relation')}>
          <SegmentedControl
            accessibilityLabel={t('registration.relation')}
            options={RELATIONS.map((value) => ({
              value,
              label: t(`registration.relations.${value}`),
            }))}
            value={relationField.value}
            onChange={relationField.onChange}
          />
        </Field>
        {relationField.value === 'parent' && (
          <NumberField
            label={t('registration.childBirthYear')}
            inputMode="numeric"
            {...birthYearField}
            error={birthYearField.error && t('registration.errors.childBirthYear', yearLimits)}
          />
        )}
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

/** Returns the countries in the alphabetical order of `language`, with "other" last. */
function createCountryOptions(language: Language): Option<CountryCode>[] {
  const collator = new Intl.Collator(language);
  const createOption = (value: CountryCode): Option<CountryCode> => ({
    value,
    label: COUNTRY_NAMES[value][language],
  });
  const namedOptions = COUNTRY_CODES.filter((code) => code !== 'other')
    .map(createOption)
    .sort((first, second) => collator.compare(first.label, second.label));
  return [...namedOptions, createOption('other')];
}
