import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { parseWebUrl } from '../../components/web-url';
import type { Video } from '../../database/schema';
import { BrandGradient, Icon, Text } from '../../ui';
import { formatDuration } from './format-duration';

/** The gradient and icon show until the image has loaded, and stay when there is none. */
export function VideoThumbnail({ video }: { video: Video }): ReactNode {
  const thumbUrl = parseWebUrl(video.thumbUrl)?.href;
  return (
    <View className="aspect-video w-full items-center justify-center overflow-hidden rounded-input bg-brand">
      <BrandGradient />
      <Icon name="video" color="onBrandSecondary" size={32} />
      {thumbUrl !== undefined && (
        // The key keeps a recycled list cell from showing the previous video's image.
        <Image
          key={thumbUrl}
          aria-hidden
          source={{ uri: thumbUrl }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="absolute bottom-1.5 end-1.5 rounded-pill bg-onBrand px-2 py-0.5">
        <Text size="caption" weight="semibold" color="brand" isMono>
          {formatDuration(video.durationSec)}
        </Text>
      </View>
    </View>
  );
}
