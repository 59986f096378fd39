import type { RegistrationRequest } from '@miqdar/api-contract';
import { expect } from 'vitest';
import { registrations } from '../../../apps/backend/src/database/schema';
import { submitItem } from '../api-client';
import { createRegistrationRequest } from '../fixtures';
import type { TestBackend } from '../start-backend';
import { test } from './console-fixtures';

function sendRegistration(
  backend: TestBackend,
  fields: Partial<RegistrationRequest> = {},
): Promise<string> {
  return submitItem(`${backend.url}/registrations`, { ...createRegistrationRequest(), ...fields });
}

test.for(['country=SA', 'relation=self', 'search=noura', 'search=٠٥٠١٢٣٤٥٦٧'])(
  'the filter %s applies to the list and the export',
  async (query, { backend, client }) => {
    await sendRegistration(backend, { name: 'Mona' });
    await sendRegistration(backend, {
      name: 'Noura',
      country: 'SA',
      relation: 'self',
      phone: '+966501234567',
    });

    for (const path of ['/registrations', '/registrations/export.csv']) {
      const { text } = await client.get(`${path}?${query}`);
      expect(text, path).toContain('Noura');
      expect(text, path).not.toContain('Mona');
    }
  },
);

test('the export is UTF-8 with a byte order mark, and its dates are in the time zone of the console', async ({
  backend,
  client,
}) => {
  await sendRegistration(backend);
  await backend.database.update(registrations).set({ createdAt: new Date('2027-01-05T21:00Z') });

  const file = await client.get('/registrations/export.csv?locale=ar');

  expect(file.text.split('\r\n')).toEqual([
    '\ufeffالاسم,الدولة,الصفة,سنة ميلاد الطفل,رقم التواصل,تاريخ التسجيل',
    `أم يوسف,مصر,وليّ أمر,2018,"'+201001234567",2027-01-06`,
    '',
  ]);
});

test('erasing deletes only that registration', async ({ backend, client }) => {
  const [erasedId, keptId] = [await sendRegistration(backend), await sendRegistration(backend)];

  await client.post(`/registrations/${erasedId}/delete`);

  expect(await backend.database.select().from(registrations)).toMatchObject([{ id: keptId }]);
});
