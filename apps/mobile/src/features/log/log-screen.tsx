import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ProfileNameBadge } from '../../components/profile-name-badge';
import { useAppSelector } from '../../data/hooks';
import { selectDisplayedProfileName } from '../../data/profile/selectors';
import { useTranslation } from '../../i18n';
import { Button, IconButton, Screen } from '../../ui';
import { LogOverview } from './log-overview';

export function LogScreen(): ReactNode {
  const { t } = useTranslation();
  // The name badge leaves no room for the Add button's label.
  const hasNameBadge = useAppSelector(selectDisplayedProfileName) !== null;
  const addProps = {
    icon: 'plus',
    label: t('log.add'),
    onPress: (): void => router.navigate('/entry'),
  } as const;

  return (
    <Screen
      title={t('common.sections.log')}
      actions={
        <>
          <ProfileNameBadge />
          <IconButton
            icon="share"
            label={t('log.share')}
            onPress={() => router.navigate('/export')}
          />
          {hasNameBadge ? (
            <IconButton variant="tinted" {...addProps} />
          ) : (
            <Button isCompact {...addProps} />
          )}
        </>
      }
    >
      <LogOverview />
    </Screen>
  );
}
