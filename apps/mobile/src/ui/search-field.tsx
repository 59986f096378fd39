import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

const QUERY_MAX_LENGTH = 100;

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={QUERY_MAX_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="textSecondary" size={20} />}
      trailing={
        value !== '' && (
          <View className="-me-2">
            <IconButton
              icon="close"
              variant="plain"
              color="textSecondary"
              label={t('common.clearSearch')}
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
