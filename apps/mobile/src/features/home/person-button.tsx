import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../data/hooks';
import { selectDisplayedProfileName } from '../../data/profile/selectors';
import { useTranslation } from '../../i18n';
import { Icon, Text, Touchable } from '../../ui';

/** Names the active person and opens People; renders nothing when there is only one. */
export function PersonButton(): ReactNode {
  const { t } = useTranslation();
  const name = useAppSelector(selectDisplayedProfileName);
  if (name === null) return null;

  return (
    <Touchable
      aria-label={t('profile.people.change', { name })}
      onPress={() => router.navigate('/people')}
      className="shrink min-h-touch flex-row items-center gap-1 rounded-pill bg-primaryContainer pe-2.5 ps-3.5"
    >
      <Text weight="semibold" color="primary" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Icon name="chevronDown" size={16} />
    </Touchable>
  );
}
