import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Card, SkeletonBlock } from '../../ui';

export function VideoSkeleton({ cardCount }: { cardCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-gap">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} hasPadding={false} className="p-1.5">
          <SkeletonBlock className="aspect-video w-full" />
          <View className="gap-2 p-3">
            <SkeletonBlock className="h-4 w-3/4" />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
