import { INBOX_LIMITS } from '@miqdar/api-contract';
import { isBlank, parseDecimal } from '@miqdar/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { Icon, Text, TextField, type TextFieldProps } from '../ui';

/** Returns null for an empty field, and NaN, which every number schema refuses, for other text. */
export function parseOptionalNumber(text: string): number | null {
  return isBlank(text) ? null : (parseDecimal(text) ?? NaN);
}

export function SenderNameField({
  error,
  ...props
}: Omit<TextFieldProps, 'label'> & { value: string }): ReactNode {
  const { t } = useTranslation();
  const errorKey = isBlank(props.value) ? 'outbox.nameMissing' : 'outbox.nameInvalid';
  return (
    <TextField
      label={t('outbox.name')}
      autoComplete="name"
      autoCapitalize="words"
      error={error && t(errorKey, { max: INBOX_LIMITS.maxNameLength })}
      {...props}
    />
  );
}

export function PrivacyNote({ children }: { children: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon name="lock" color="textSecondary" size={16} />
      <Text size="caption" color="textSecondary" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
