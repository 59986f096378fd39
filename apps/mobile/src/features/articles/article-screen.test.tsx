import { describe, expect, jest, test } from '@jest/globals';
import type { FeedArticle } from '@miqdar/api-contract';
import { fontFamilies, palettes } from '@miqdar/design-tokens';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Image, Platform, StyleSheet } from 'react-native';
import type { FakeDevice } from '../../../../../test/support/fake-device';
import { createFeedArticle } from '../../../../../test/support/fake-feed';
import {
  advanceTime,
  pressButton,
  pressControl,
  restartApp,
} from '../../../../../test/support/launch-app';
import { launchWithFeed } from '../../../../../test/support/launch-with-feed';
import type { Language } from '../../i18n';

// Metro bundles this entry point, in which React 19 ignores the library's defaultProps.
jest.mock('react-native-render-html', () => jest.requireActual('react-native-render-html/src'));

type Element = ReturnType<typeof screen.getByText>;

const RIGHT_TO_LEFT_MARK = '\u200f';

/** The library warns of rapid updates when it mounts within 60 ms of the fake clock's start. */
async function navigateToArticle(): Promise<void> {
  await advanceTime(1000);
  act(() => router.push('/article/article-1'));
  await advanceTime(0);
}

async function reopenArticle(device: FakeDevice): Promise<void> {
  await restartApp(device);
  await navigateToArticle();
}

async function openArticle(
  overrides: Partial<FeedArticle> = {},
  appLanguage: Language = 'en',
): Promise<FakeDevice> {
  const page = { articles: [createFeedArticle(overrides)] };
  const { device } = await launchWithFeed('/', page, { language: appLanguage });
  await navigateToArticle();
  return device;
}

function getInheritedDirection(element: Element | null): string | undefined {
  if (element === null) return undefined;
  return (
    StyleSheet.flatten(element.props.style)?.direction ?? getInheritedDirection(element.parent)
  );
}

describe('body', () => {
  test("styles headings, bold text and links with the app's fonts and colours", async () => {
    await openArticle({
      body: '<h2>Steps</h2><p>Give <strong>sugar</strong> <a href="https://example.com">now</a></p>',
    });

    expect(screen.getByText('Steps')).toHaveStyle({
      fontFamily: fontFamilies.latin.bold,
      fontSize: 20,
    });
    expect(screen.getByText('sugar')).toHaveStyle({ fontFamily: fontFamilies.latin.semibold });
    expect(screen.getByText('now')).toHaveStyle({ color: palettes.light.primary });
  });

  test('shows an escaped comparison sign as text', async () => {
    await openArticle({ body: '<p>Treat at &lt;70 &amp; recheck</p>' });

    expect(screen.getByText('Treat at <70 & recheck')).toBeOnTheScreen();
  });

  test('numbers an ordered list from its start attribute', async () => {
    await openArticle({ body: '<ol start="3">\n<li>Wait</li>\n<li>Test</li>\n</ol>' });

    expect(screen.root).toHaveTextContent(/3Wait4Test/);
  });

  test('loads no remote image', async () => {
    await openArticle({
      body: '<p>Text</p><img src="https://example.com/pixel.png" width="1" height="1">',
    });

    expect(screen.getByText('Text')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });
});

describe('language', () => {
  test.each([
    { appLanguage: 'en', language: 'ar', text: 'عصير', direction: 'rtl', script: 'arabic' },
    { appLanguage: 'ar', language: 'en', text: 'Juice', direction: 'ltr', script: 'latin' },
  ] as const)(
    'lays out an $language article $direction in the $appLanguage app',
    async ({ appLanguage, language, text, direction, script }) => {
      await openArticle({ language, body: `<ol><li>${text}</li></ol>` }, appLanguage);

      expect(screen.getByText(text)).toHaveStyle({
        fontFamily: fontFamilies[script].regular,
        writingDirection: direction,
        textAlign: Platform.OS === 'ios' ? 'left' : 'auto',
      });
      expect(getInheritedDirection(screen.getByText(text))).toBe(direction);
      expect(getInheritedDirection(screen.getByText('1'))).toBe(direction);
    },
  );

  test('takes the direction from the title when the article has no language', async () => {
    await openArticle({ language: null, title: 'ما هو فحص HbA1c؟', body: '<p>فحص</p>' });

    expect(getInheritedDirection(screen.getByText('فحص'))).toBe('rtl');
  });

  test.each([
    '<p>LO قراءة</p>',
    '<p><strong>LO</strong> قراءة</p>',
    '<p>ملاحظة<br />\nLO قراءة</p>',
  ])('marks the Arabic line of %j as right-to-left', async (body) => {
    await openArticle({ language: 'ar', body });

    expect(screen.getByText(`${RIGHT_TO_LEFT_MARK}LO قراءة`, { exact: false })).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('opens an https link in the browser', async () => {
    const device = await openArticle({
      body: '<a href="https://example.com/a?b=1&amp;c=2">Source</a>',
    });

    await pressControl('link', 'Source');

    expect(device.openedUrls).toEqual(['https://example.com/a?b=1&c=2']);
  });

  test.each(['tel:123', 'miqdar://settings', 'javascript:void(0)', '/relative'])(
    'refuses the link %s',
    async (link) => {
      const device = await openArticle({ body: `<a href="${link}">Source</a>` });

      await pressControl('link', 'Source');

      expect(device.openedUrls).toEqual([]);
      expect(screen.getByText("Couldn't open link")).toBeOnTheScreen();
    },
  );

  test('reports a link that the browser cannot open', async () => {
    const device = await openArticle({ body: '<a href="https://example.com">Source</a>' });
    device.services.openUrl = () => Promise.reject(new Error('No browser is installed'));
    await reopenArticle(device);

    await pressControl('link', 'Source');

    expect(screen.getByText("Couldn't open link")).toBeOnTheScreen();
  });
});

describe('bookmark', () => {
  test('can be removed after a restart', async () => {
    const device = await openArticle();
    await pressButton('Add bookmark');
    await reopenArticle(device);

    await pressButton('Remove bookmark');

    expect(device.getRows('bookmarks')).toEqual([]);
  });

  test('shows a failed write', async () => {
    const device = await openArticle();
    device.setReadOnly(true);

    await pressButton('Add bookmark');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  });
});

test('says that an unknown article is not available', async () => {
  await launchWithFeed('/article/unknown', {});

  expect(screen.getByText('This article is not available')).toBeOnTheScreen();
});
