import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { Card, EmptyState } from '../../ui';

export function EmptyLog(props: { title: string; description?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon="lineChart"
        action={{
          label: t('log.empty.action'),
          icon: 'plus',
          onPress: () => router.navigate('/entry'),
        }}
        {...props}
      />
    </Card>
  );
}
