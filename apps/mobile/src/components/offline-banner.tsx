import type { ReactNode } from 'react';
import { useAppSelector } from '../data/hooks';
import { selectIsOffline } from '../data/session/slice';
import { useTranslation } from '../i18n';
import { Banner } from '../ui';

/** Renders nothing while online. `description` says what still works on this screen. */
export function OfflineBanner({ description }: { description: string }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    isOffline && (
      <Banner
        isAlert
        tone="neutral"
        icon="offline"
        title={t('common.offline')}
        description={description}
      />
    )
  );
}
