import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl } from 'react-native';
import { createFeedArticle, FakeFeed } from '../../../../../test/support/fake-feed';
import {
  advanceTime,
  createDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../../../test/support/launch-app';
import { launchWithFeed } from '../../../../../test/support/launch-with-feed';
import { FeedList } from '../../components/feed/feed-list';
import { SYNC_INTERVAL_MS } from '../../data/feed/sync-thunks';

const articles = [
  createFeedArticle({ id: 'low', title: 'Treating a low', publishedAt: '2027-01-09T09:00:00Z' }),
  createFeedArticle({ id: 'school', title: 'At school', category: 'daily-life' }),
  createFeedArticle({ id: 'insulin', title: 'حفظ الإنسولين', language: 'ar' }),
];

function getListedTitles(): string[] {
  const titlePattern = new RegExp(articles.map(({ title }) => title).join('|'));
  return screen.queryAllByText(titlePattern).map(({ props }) => props.children);
}

async function pullToRefresh(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(0);
}

describe('list', () => {
  test("lists the app's language, newest first, with category and date", async () => {
    await launchWithFeed('/articles', { articles });

    expect(getListedTitles()).toEqual(['Treating a low', 'At school']);
    expect(screen.getByText('Daily life · 5 January 2027')).toBeOnTheScreen();
  });

  test('lists every language on request', async () => {
    await launchWithFeed('/articles', { articles });

    await pressControl('checkbox', 'All languages');

    expect(getListedTitles()).toContain('حفظ الإنسولين');
  });

  test('searches with Arabic normalization', async () => {
    await launchWithFeed('/articles', { articles }, { language: 'ar' });
    await pressControl('checkbox', 'كل اللغات');

    await typeText('بحث في المقالات', 'انسولين');

    expect(getListedTitles()).toEqual(['حفظ الإنسولين']);
  });

  test('filters by category', async () => {
    await launchWithFeed('/articles', { articles });

    await pressButton('Topic: All topics');
    fireEvent.press(screen.getByText('Daily life', { includeHiddenElements: true }));
    await advanceTime(0);

    expect(getListedTitles()).toEqual(['At school']);
  });

  test('lists a bookmark that was added in the article', async () => {
    await launchWithFeed('/articles', { articles });
    await advanceTime(1000);
    await pressButton(/At school/);
    await pressButton('Add bookmark');
    await pressButton('Back');

    await pressButton('Show bookmarks');

    expect(getListedTitles()).toEqual(['At school']);
  });

  test('clears a search that has no match', async () => {
    await launchWithFeed('/articles', { articles });
    await typeText('Search articles', 'zzz');
    expect(screen.getByText('No articles found')).toBeOnTheScreen();

    await pressButton('Browse articles');

    expect(getListedTitles()).toHaveLength(2);
  });

  test('loads the next page at the end of the list', async () => {
    const manyArticles = Array.from({ length: 60 }, (_, index) =>
      createFeedArticle({ id: `${index}` }),
    );
    await launchWithFeed('/articles', { articles: manyArticles });
    await typeText('Search articles', 'title');
    expect(screen.UNSAFE_getByType(FeedList).props.data).toHaveLength(50);

    fireEvent(screen.UNSAFE_getByType(FeedList), 'endReached');
    await advanceTime(0);

    expect(screen.UNSAFE_getByType(FeedList).props.data).toHaveLength(60);
  });
});

describe('sync', () => {
  test('asks for a connection while the cache is empty, and loads once there is one', async () => {
    const { device } = await launchWithFeed('/articles', { articles }, { isOnline: false });
    expect(screen.getByText('Connect to load articles')).toBeOnTheScreen();

    act(() => device.setOnline(true));
    await advanceTime(0);

    expect(getListedTitles()).toHaveLength(2);
  });

  test('retries a failed first sync', async () => {
    const device = await createDevice();
    const feed = new FakeFeed(device);
    await renderApp(device, '/articles');
    feed.enqueuePage({ articles });

    await pressButton('Retry');

    expect(getListedTitles()).toHaveLength(2);
  });

  test('shows a new article after a pull', async () => {
    const { feed } = await launchWithFeed('/articles', {});
    feed.enqueuePage({ articles });
    await advanceTime(SYNC_INTERVAL_MS);

    await pullToRefresh();

    expect(getListedTitles()).toHaveLength(2);
  });

  test('answers a pull within 15 minutes with the last sync time', async () => {
    const { feed } = await launchWithFeed('/articles', { articles });
    await advanceTime(60_000);

    await pullToRefresh();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Last updated 2:00\spm$/),
    );
    expect(feed.requestedCursors).toHaveLength(1);
  });

  test('keeps the articles and shows the last sync time after a failed pull', async () => {
    await launchWithFeed('/articles', { articles });
    await advanceTime(SYNC_INTERVAL_MS);

    await pullToRefresh();

    expect(getListedTitles()).toHaveLength(2);
    expect(screen.root).toHaveTextContent(/Couldn't updateLast updated 2:00\spm/);
  });
});
