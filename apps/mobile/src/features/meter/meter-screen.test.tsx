import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../../test/support/launch-app';
import { launchWithFeed } from '../../../../../test/support/launch-with-feed';

const NO_LINK_NOTE = 'No shop link is available right now';
const meta = {
  meterShopUrl: 'https://example.com/meters',
  meterText: 'نص الجهاز',
  meterTextEn: 'Meter text',
};

test('opens the shop link in the browser', async () => {
  const { device } = await launchWithFeed('/meter', { meta });

  await pressButton('Open the shop');

  expect(device.openedUrls).toEqual([meta.meterShopUrl]);
});

test.each([
  { language: 'ar', meterTextEn: meta.meterTextEn, expectedText: meta.meterText },
  { language: 'en', meterTextEn: meta.meterTextEn, expectedText: meta.meterTextEn },
  { language: 'en', meterTextEn: null, expectedText: meta.meterText },
] as const)(
  'shows $expectedText in $language when meterTextEn is $meterTextEn',
  async ({ language, meterTextEn, expectedText }) => {
    await launchWithFeed('/meter', { meta: { ...meta, meterTextEn } }, { language });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([null, '', 'tel:123'])(
  'shows the note instead of the button for the link %j',
  async (meterShopUrl) => {
    await launchWithFeed('/meter', { meta: { ...meta, meterShopUrl } });

    expect(screen.getByText(NO_LINK_NOTE)).toBeOnTheScreen();
    expect(screen.queryByText('Open the shop')).toBeNull();
  },
);

test('shows the note on a phone that has never synced', async () => {
  await launchWithFeed('/meter', { meta }, { isOnline: false });

  expect(screen.getByText(NO_LINK_NOTE)).toBeOnTheScreen();
});
