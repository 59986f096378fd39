import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { FakeVideoPlayer } from '../../../../../test/support/fake-expo-video';
import { createFeedVideo } from '../../../../../test/support/fake-feed';
import { advanceTime, pressButton } from '../../../../../test/support/launch-app';
import { launchWithFeed } from '../../../../../test/support/launch-with-feed';
import { LOAD_TIMEOUT_MS } from './use-playback';

const UNAVAILABLE_MESSAGE = 'Video unavailable, try again';
const OTHER_VIDEO_URL = 'https://example.com/video-2.mp4';

function getPlayer(): FakeVideoPlayer {
  return screen.getByTestId('video-view').props.player;
}

async function openVideo(): Promise<FakeVideoPlayer> {
  const otherVideo = createFeedVideo({ id: 'video-2', title: 'Other video', url: OTHER_VIDEO_URL });
  await launchWithFeed('/videos', { videos: [createFeedVideo(), otherVideo] });
  await pressButton(/Video title/);
  return getPlayer();
}

describe('list', () => {
  test('shows the title and the duration', async () => {
    await launchWithFeed('/videos', { videos: [createFeedVideo()] });

    expect(screen.getByRole('button', { name: /Video title/ })).toHaveTextContent(/1:35/);
  });

  test("offers all languages when no video is in the app's", async () => {
    await launchWithFeed('/videos', {
      videos: [createFeedVideo({ title: 'فيديو', language: 'ar' })],
    });

    await pressButton('Show all languages');

    expect(screen.getByText('فيديو')).toBeOnTheScreen();
  });

  test('asks for a connection while the cache is empty', async () => {
    await launchWithFeed('/videos', {}, { isOnline: false });

    expect(screen.getByText('Connect to load videos')).toBeOnTheScreen();
  });
});

describe('player', () => {
  test('plays the chosen video', async () => {
    expect(await openVideo()).toMatchObject({ url: createFeedVideo().url, playing: true });
  });

  test('stops on going back', async () => {
    const player = await openVideo();

    await pressButton('Back');

    expect(player.playing).toBe(false);
  });

  test('stops when another screen covers it', async () => {
    const player = await openVideo();

    act(() => router.push('/article/unknown'));
    await advanceTime(0);

    expect(player.playing).toBe(false);
  });

  test('switches to another video', async () => {
    const firstPlayer = await openVideo();

    await pressButton(/Other video/);

    expect(firstPlayer.playing).toBe(false);
    expect(getPlayer()).toMatchObject({ url: OTHER_VIDEO_URL, playing: true });
  });

  test('shows an error that occurs during playback', async () => {
    const player = await openVideo();
    act(() => player.emitStatus('readyToPlay'));

    act(() => player.emitStatus('error'));

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('loads the video again on Retry', async () => {
    const failedPlayer = await openVideo();
    act(() => failedPlayer.emitStatus('error'));

    await pressButton('Retry');

    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
    expect(getPlayer()).toMatchObject({ status: 'loading', playing: true });
  });

  test('shows the error when loading times out', async () => {
    await openVideo();

    await advanceTime(LOAD_TIMEOUT_MS);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('does not time out after the video has loaded', async () => {
    const player = await openVideo();
    act(() => player.emitStatus('readyToPlay'));

    await advanceTime(LOAD_TIMEOUT_MS);

    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
  });

  test('refuses a url that is not http or https', async () => {
    await launchWithFeed('/video/video-1', {
      videos: [createFeedVideo({ url: 'file:///video.mp4' })],
    });

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByTestId('video-view')).toBeNull();
  });
});
