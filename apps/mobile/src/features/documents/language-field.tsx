import type { ReactNode } from 'react';
import { LANGUAGE_NAMES, LANGUAGES, useTranslation, type Language } from '../../i18n';
import { SegmentedField } from '../../ui';

const OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  language,
}));

type LanguageFieldProps = { value: Language; onChange: (language: Language) => void };

export function LanguageField(props: LanguageFieldProps): ReactNode {
  const label = useTranslation().t('documents.language');
  return <SegmentedField label={label} options={OPTIONS} {...props} />;
}
