import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createDevice, launchApp, renderApp } from '../support/launch-app';

// Jest calls a factory when its module is first required.
jest.mock('../../packages/food-catalog/data/foods.json', () => mockForbiddenModule('foods.json'));
jest.mock('@shopify/flash-list', () => mockForbiddenModule('flash-list'));
jest.mock('libphonenumber-js/min', () => mockForbiddenModule('libphonenumber-js'));
jest.mock('react-native-element-dropdown', () => mockForbiddenModule('element-dropdown'));
jest.mock('react-native-gifted-charts', () => mockForbiddenModule('gifted-charts'));
jest.mock('react-native-render-html', () => mockForbiddenModule('render-html'));
jest.mock('zod/mini', () => mockForbiddenModule('zod'));

function mockForbiddenModule(moduleName: string): never {
  throw new Error(`${moduleName} must not be evaluated before Home appears`);
}

describe('startup', () => {
  test('shows Home while the feed request is pending', async () => {
    const device = await createDevice();
    const sendRequest = jest.fn(() => new Promise<never>(() => {}));
    device.services.httpClient.defaults.adapter = sendRequest;

    await renderApp(device);

    expect(sendRequest).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Dose Calculator')).toBeOnTheScreen();
  });

  test('shows Home without evaluating the food list or a large library', async () => {
    const device = await launchApp({ isOnline: false });

    expect(screen.getByText('Dose Calculator')).toBeOnTheScreen();
    expect(device.loggedErrors).toEqual([]);
  });
});
