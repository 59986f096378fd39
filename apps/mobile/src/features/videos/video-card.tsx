import type { ReactNode } from 'react';
import { View } from 'react-native';
import { markDirection, resolveLanguage } from '../../components/feed/content-language';
import { LanguageScope } from '../../components/feed/language-scope';
import type { Video } from '../../database/schema';
import { formatDate } from '../../i18n';
import { Icon, Text, Touchable, useTheme, type TextProps } from '../../ui';
import { VideoThumbnail } from './video-thumbnail';

type VideoLinkProps = { video: Video; onPress: () => void };

type VideoCaptionProps = { video: Video; titleProps?: TextProps };

export function VideoCaption({ video, titleProps }: VideoCaptionProps): ReactNode {
  const language = resolveLanguage(video);
  return (
    <LanguageScope language={language} className="shrink grow gap-0.5">
      <Text weight="semibold" {...titleProps}>
        {markDirection(video.title, language)}
      </Text>
      <Text size="label" color="textSecondary">
        {formatDate(video.publishedAt, 'dayMonthYear', language)}
      </Text>
    </LanguageScope>
  );
}

export function VideoCard({ video, onPress }: VideoLinkProps): ReactNode {
  const { elevation } = useTheme();
  return (
    <Touchable onPress={onPress} className="mb-gap rounded-card bg-surface p-1.5" style={elevation}>
      <VideoThumbnail video={video} />
      <View className="flex-row items-center gap-gap p-2.5">
        <VideoCaption video={video} titleProps={{ size: 'subheading' }} />
        <View className="h-10 w-10 items-center justify-center rounded-pill bg-primaryContainer">
          <Icon name="play" isFilled size={18} />
        </View>
      </View>
    </Touchable>
  );
}

export function VideoRow({ video, onPress }: VideoLinkProps): ReactNode {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-gap p-gap">
      <View className="w-2/5">
        <VideoThumbnail video={video} />
      </View>
      <VideoCaption video={video} />
    </Touchable>
  );
}
