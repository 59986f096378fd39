import { expect, test } from '@jest/globals';
import { startStore } from '../../../../../test/support/app-store';
import { FakeDevice } from '../../../../../test/support/fake-device';
import { removeProfile } from './thunks';

test('removeProfile deletes the cached copies of shared files', async () => {
  const device = new FakeDevice();
  const store = await startStore(device, { profiles: [{ name: 'Layla' }, { name: 'Omar' }] });
  await device.files.sharePdf({ fileName: 'Layla.pdf', html: '' });

  await store.dispatch(removeProfile('profile-1'));

  expect(device.files.pdfs).toEqual([]);
});
