import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import { ListGroup } from './list';

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={clsx('rounded-tile bg-neutralContainer', className)} />;
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-gap p-card">
            <SkeletonBlock className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/4" />
              <SkeletonBlock className="h-3 w-2/5" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
