import type { ReactNode } from 'react';
import { LANGUAGE_OPTIONS, useTranslation, type Language } from '../../i18n';
import { SegmentedField } from '../../ui';

type LanguageFieldProps = { value: Language; onChange: (language: Language) => void };

export function LanguageField(props: LanguageFieldProps): ReactNode {
  const { t } = useTranslation();
  return <SegmentedField label={t('documents.language')} options={LANGUAGE_OPTIONS} {...props} />;
}
