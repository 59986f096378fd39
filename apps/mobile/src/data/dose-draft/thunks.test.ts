import { describe, expect, test } from '@jest/globals';
import type { SeedEntry } from '../../../../../dev/demo-data/seed';
import { startStore } from '../../../../../test/support/app-store';
import { FakeDevice } from '../../../../../test/support/fake-device';
import type { AppStore } from '../../store/create-store';
import { glucoseChanged, loggedReadingSent } from './slice';
import { saveResult, type CalculatorResult } from './thunks';

const TYPED_READING = { text: '60', meterLimit: null };
const TREATMENT: CalculatorResult = { tab: 'low', reading: 60, carbsG: 17, insulinUnits: 0 };

async function sendLoggedLow(
  fields: Partial<SeedEntry>,
): Promise<{ device: FakeDevice; store: AppStore }> {
  const device = new FakeDevice();
  const takenAtMs = device.services.getNowMs();
  const store = await startStore(device, {
    entries: [{ id: 'low', takenAt: takenAtMs, glucoseMgdl: 60, ...fields }],
  });
  store.dispatch(loggedReadingSent({ ...TYPED_READING, entryId: 'low', takenAtMs }));
  return { device, store };
}

test('a second save after the first has finished writes nothing', async () => {
  const device = new FakeDevice();
  const store = await startStore(device);
  store.dispatch(
    glucoseChanged({ text: '192', meterLimit: null, nowMs: device.services.getNowMs() }),
  );
  const dose: CalculatorResult = { tab: 'meal', reading: 192, carbsG: 60, insulinUnits: 4 };
  await store.dispatch(saveResult(dose));

  await store.dispatch(saveResult(dose));

  expect(device.getRows('log_entries')).toHaveLength(1);
});

describe('saving the treatment of a low that is already logged', () => {
  test('adds the carbs to its entry', async () => {
    const { device, store } = await sendLoggedLow({});

    await store.dispatch(saveResult(TREATMENT));

    expect(device.getRows('log_entries')).toMatchObject([{ glucose_mgdl: 60, carbs_g: 17 }]);
  });

  test('adds an entry without the reading when its entry has carbs', async () => {
    const { device, store } = await sendLoggedLow({ carbsG: 10 });

    await store.dispatch(saveResult(TREATMENT));

    expect(device.getRows('log_entries')).toMatchObject([
      { glucose_mgdl: 60, carbs_g: 10 },
      { glucose_mgdl: null, carbs_g: 17 },
    ]);
  });

  test('adds no carbs to an entry with a rapid dose', async () => {
    const { device, store } = await sendLoggedLow({ insulinUnits: 2, insulinKind: 'rapid' });

    await store.dispatch(saveResult(TREATMENT));

    expect(device.getRows('log_entries')).toMatchObject([{ carbs_g: null }, { carbs_g: 17 }]);
  });

  test('logs a reading that was typed again as a new one', async () => {
    const { device, store } = await sendLoggedLow({});
    store.dispatch(glucoseChanged({ ...TYPED_READING, nowMs: device.services.getNowMs() }));

    await store.dispatch(saveResult(TREATMENT));

    expect(device.getRows('log_entries')).toMatchObject([
      { glucose_mgdl: 60, carbs_g: null },
      { glucose_mgdl: 60, carbs_g: 17 },
    ]);
  });
});
