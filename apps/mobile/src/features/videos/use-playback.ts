import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useLayoutEffect, useState } from 'react';

/** A player reports no error while a server accepts the connection and sends nothing. */
export const LOAD_TIMEOUT_MS = 30_000;

type PlaybackStatus = 'loading' | 'ready' | 'failed';

/** Plays `url` for as long as the calling component is mounted. */
export function usePlayback(url: string): { player: VideoPlayer; status: PlaybackStatus } {
  const player = useVideoPlayer(url, (newPlayer) => newPlayer.play());
  const [status, setStatus] = useState<PlaybackStatus>('loading');

  useEffect(() => {
    function applyPlayerStatus(playerStatus: VideoPlayerStatus): void {
      if (playerStatus === 'readyToPlay') setStatus('ready');
      if (playerStatus === 'error') setStatus('failed');
    }
    const subscription = player.addListener('statusChange', (event) =>
      applyPlayerStatus(event.status),
    );
    applyPlayerStatus(player.status);
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    if (status !== 'loading') return;
    const timeoutId = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  // A layout effect cleans up before useVideoPlayer releases the player, after which pause throws.
  useLayoutEffect(() => () => player.pause(), [player]);

  return { player, status };
}
