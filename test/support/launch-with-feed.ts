import type { FeedInput } from '@miqdar/api-contract';
import type { DeviceOptions, FakeDevice } from './fake-device';
import { FakeFeed } from './fake-feed';
import { advanceTime, createDevice, renderApp } from './launch-app';

/** Opens `url` on a phone whose first sync receives `page`. */
export async function launchWithFeed(
  url: string,
  page: Partial<FeedInput>,
  options?: DeviceOptions,
): Promise<{ device: FakeDevice; feed: FakeFeed }> {
  const device = await createDevice(options);
  const feed = new FakeFeed(device);
  feed.enqueuePage(page);
  await renderApp(device, url);
  await advanceTime(0);
  return { device, feed };
}
