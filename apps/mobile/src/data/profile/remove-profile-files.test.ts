import { expect, test } from '@jest/globals';
import { FakeDevice } from '../../../../../test/support/fake-device';
import { createStore } from '../../store/create-store';
import { startApp } from '../session/thunks';
import { removeProfile } from './thunks';

test('removeProfile deletes the cached copies of shared files', async () => {
  const device = new FakeDevice();
  await device.applySeed({ profiles: [{ name: 'Layla' }, { name: 'Omar' }] });
  await device.files.sharePdf({ fileName: 'Layla.pdf', html: '' });
  const store = createStore(device.services);
  await store.dispatch(startApp());

  await store.dispatch(removeProfile('profile-1'));

  expect(device.files.pdfs).toEqual([]);
});
