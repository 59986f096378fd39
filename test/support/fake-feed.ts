import type { FeedArticle, FeedInput, FeedVideo } from '@miqdar/api-contract';
import type { FakeDevice } from './fake-device';

const PUBLISHED_AT = '2027-01-05T09:00:00.000Z';

export function createFeedArticle(overrides: Partial<FeedArticle> = {}): FeedArticle {
  return {
    id: 'article-1',
    title: 'Article title',
    body: '<p>Article body</p>',
    category: 'lows',
    language: 'en',
    publishedAt: PUBLISHED_AT,
    ...overrides,
  };
}

export function createFeedVideo(overrides: Partial<FeedVideo> = {}): FeedVideo {
  return {
    id: 'video-1',
    title: 'Video title',
    url: 'https://example.com/video-1.mp4',
    thumbUrl: '',
    durationSec: 95,
    language: 'en',
    publishedAt: PUBLISHED_AT,
    ...overrides,
  };
}

/** Without `overrides`, the page has only the four required keys. */
export function createFeedPage(overrides: Partial<FeedInput> = {}): FeedInput {
  return {
    articles: [],
    videos: [],
    foods: [],
    meta: { meterShopUrl: null, meterText: '' },
    ...overrides,
  };
}

/** Answers the requests of `device` from a queue, without a socket. An empty queue is a failure. */
export class FakeFeed {
  /** The `since` parameter of each request. */
  readonly requestedCursors: (string | null)[] = [];
  private readonly responses: Promise<unknown>[] = [];

  constructor(device: FakeDevice) {
    device.services.httpClient.defaults.adapter = async (config) => {
      this.requestedCursors.push(config.params.since);
      const response = this.responses.shift();
      if (response === undefined) throw new Error('FakeFeed has no queued response');
      return { data: await response, status: 200, statusText: 'OK', headers: {}, config };
    };
  }

  enqueuePage(overrides?: Partial<FeedInput>): void {
    this.enqueuePendingPage(overrides)();
  }

  /** Returns the function that delivers the page. */
  enqueuePendingPage(overrides?: Partial<FeedInput>): () => void {
    let deliverPage = (): void => {};
    this.responses.push(
      new Promise((resolve) => {
        deliverPage = () => resolve(createFeedPage(overrides));
      }),
    );
    return deliverPage;
  }
}
