import type { ReactNode } from 'react';
import { useAppSelector } from '../data/hooks';
import { selectPreferences } from '../data/preferences/slice';
import { useTranslation } from '../i18n';
import { Banner } from '../ui';

export function RestartBanner(): ReactNode {
  const { t } = useTranslation();
  const { isRestartRequired } = useAppSelector(selectPreferences);
  return isRestartRequired && <Banner isAlert icon="refresh" title={t('common.restartRequired')} />;
}
