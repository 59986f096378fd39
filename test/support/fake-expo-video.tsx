import type { VideoPlayerStatus } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

type StatusListener = (event: { status: VideoPlayerStatus }) => void;

/** Like a native player, it throws when it is used after its release. */
export class FakeVideoPlayer {
  readonly url: string;
  status: VideoPlayerStatus = 'loading';
  playing = false;
  private isReleased = false;
  private readonly listeners = new Set<StatusListener>();

  constructor(url: string) {
    this.url = url;
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  release(): void {
    this.isReleased = true;
  }

  addListener(_eventName: 'statusChange', listener: StatusListener): { remove: () => void } {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  emitStatus(status: VideoPlayerStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener({ status }));
  }

  private setPlaying(playing: boolean): void {
    if (this.isReleased) throw new Error(`The player of ${this.url} was already released`);
    this.playing = playing;
  }
}

export function useVideoPlayer(
  url: string,
  setUp: (player: FakeVideoPlayer) => void,
): FakeVideoPlayer {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer(url);
    setUp(newPlayer);
    return newPlayer;
  });
  useEffect(() => () => player.release(), [player]);
  return player;
}

/** A test reads the player from this view's `player` prop. */
export function VideoView(props: ViewProps): ReactNode {
  return <View testID="video-view" {...props} />;
}
