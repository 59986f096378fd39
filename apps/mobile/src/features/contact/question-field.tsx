import { INBOX_LIMITS } from '@miqdar/api-contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation, type TranslationKey } from '../../i18n';
import { Field, FieldError, Input, Text, type InputProps } from '../../ui';

const LENGTH_LIMITS = { min: INBOX_LIMITS.minBodyLength, max: INBOX_LIMITS.maxBodyLength };

type QuestionFieldProps = InputProps & { value: string; error: string | undefined };

/** Has no `maxLength`, which would silently cut the end off a pasted question. */
export function QuestionField({ error, ...props }: QuestionFieldProps): ReactNode {
  const { t } = useTranslation();
  // The contract counts the code points of the trimmed text.
  const length = [...props.value.trim()].length;
  const isTooLong = length > LENGTH_LIMITS.max;
  const isInvalid = error !== undefined || isTooLong;

  return (
    <Field label={t('contact.question')}>
      <Input
        multiline
        aria-label={t('contact.question')}
        placeholder={t('contact.questionPlaceholder')}
        isInvalid={isInvalid}
        {...props}
      />
      <View className="flex-row items-center gap-gap">
        <View className="flex-1">
          {isInvalid ? (
            <FieldError message={t(getErrorKey(length), LENGTH_LIMITS)} />
          ) : (
            <Text size="caption" color="textSecondary">
              {t('contact.questionHint', LENGTH_LIMITS)}
            </Text>
          )}
        </View>
        <Text isMono size="caption" color={isTooLong ? 'low' : 'textSecondary'}>
          {`${length}/${LENGTH_LIMITS.max}`}
        </Text>
      </View>
    </Field>
  );
}

function getErrorKey(length: number): TranslationKey {
  if (length < LENGTH_LIMITS.min) return 'contact.errors.tooShort';
  if (length > LENGTH_LIMITS.max) return 'contact.errors.tooLong';
  return 'contact.errors.invalidCharacter';
}
