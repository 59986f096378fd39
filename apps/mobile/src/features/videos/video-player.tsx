import { useIsFocused } from 'expo-router';
import { VideoView } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { parseWebUrl } from '../../components/web-url';
import { useTranslation } from '../../i18n';
import { BrandGradient, Button, Icon, Text, useAnnouncement, useTheme } from '../../ui';
import { usePlayback } from './use-playback';

/** Each retry mounts a new player, and none stays mounted once the screen loses focus. */
export function VideoPlayer({ url }: { url: string }): ReactNode {
  const isFocused = useIsFocused();
  const [retryCount, setRetryCount] = useState(0);
  const retry = (): void => setRetryCount(retryCount + 1);
  const webUrl = parseWebUrl(url);

  return (
    <View className="aspect-video w-full bg-videoBackground">
      {webUrl === null && <PlaybackFailure onRetry={retry} />}
      {webUrl !== null && isFocused && (
        <Playback key={retryCount} url={webUrl.href} onRetry={retry} />
      )}
    </View>
  );
}

function Playback({ url, onRetry }: { url: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { player, status } = usePlayback(url);
  return (
    <>
      <VideoView
        player={player}
        nativeControls={status === 'ready'}
        fullscreenOptions={{ enable: true }}
        contentFit="contain"
        style={{ width: '100%', height: '100%' }}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.onBrand}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'failed' && <PlaybackFailure onRetry={onRetry} />}
    </>
  );
}

function PlaybackFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('videos.unavailable'));
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 bg-brand px-screen">
      <BrandGradient />
      <Icon name="warning" color="onBrandSecondary" size={30} />
      <Text role="alert" weight="semibold" color="onBrand" isCentered>
        {t('videos.unavailable')}
      </Text>
      <Button
        variant="onBrand"
        isCompact
        icon="refresh"
        label={t('common.retry')}
        onPress={onRetry}
        className="mt-1 min-w-32"
      />
    </View>
  );
}
