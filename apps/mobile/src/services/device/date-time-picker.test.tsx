import { expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FakeDevice } from '../../../../../test/support/fake-device';
import { NOW_MS } from '../../../../../test/support/fixtures';
import { LanguageContext } from '../../i18n';
import { DateTimeField, ToastProvider } from '../../ui';
import { ServicesContext } from '../services-context';
import { deviceDateTimePicker } from './date-time-picker';

// On Android the library requires its native modules at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-10T08:00:00+02:00');
const PICKER_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 120 } };

type ButtonName = 'Done' | 'Cancel';

function pressButton(name: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function pickOnIos(buttonName: ButtonName): Promise<void> {
  await pressButton('Time: 2:00 pm');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', PICKER_EVENT, PICKED_DATE);
  await pressButton(buttonName);
}

async function pickOnAndroid(buttonName: ButtonName): Promise<void> {
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange, onDismiss }) =>
      buttonName === 'Done' ? onValueChange?.(PICKER_EVENT, PICKED_DATE) : onDismiss?.(),
    );
  await pressButton('Time: 2:00 pm');
}

/** Returns every value that the field reports. */
async function pickTime(buttonName: ButtonName): Promise<number[]> {
  const valuesMs: number[] = [];
  render(
    <ServicesContext value={{ ...new FakeDevice().services, dateTimePicker: deviceDateTimePicker }}>
      <LanguageContext value="en">
        <ToastProvider>
          <DateTimeField
            label="Time"
            mode="time"
            valueMs={NOW_MS}
            onChange={(valueMs) => valuesMs.push(valueMs)}
          />
        </ToastProvider>
      </LanguageContext>
    </ServicesContext>,
  );
  await (Platform.OS === 'ios' ? pickOnIos(buttonName) : pickOnAndroid(buttonName));
  return valuesMs;
}

test('reports a confirmed time once', async () => {
  expect(await pickTime('Done')).toEqual([PICKED_DATE.getTime()]);
});

test('reports nothing when the picker is cancelled', async () => {
  expect(await pickTime('Cancel')).toEqual([]);
});
