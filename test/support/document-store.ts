import { startApp } from '../../apps/mobile/src/data/session/thunks';
import { createStore, type AppStore } from '../../apps/mobile/src/store/create-store';
import type { Seed } from '../../dev/demo-data/seed';
import { FakeDevice } from './fake-device';
import { NOW_MS } from './fixtures';

/** Starts the app's store over `seed`, without screens and with the clock stopped at `nowMs`. */
export async function createDocumentStore(seed: Seed, nowMs = NOW_MS): Promise<AppStore> {
  const device = new FakeDevice();
  await device.applySeed(seed);
  const store = createStore({ ...device.services, getNowMs: () => nowMs });
  await store.dispatch(startApp());
  return store;
}

/** Returns the words of a document's body, with its character references left as they are. */
export function extractBodyText(html: string): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>|\p{Cf}/gu, ' ')
    .replace(/\s+/g, ' ');
}
