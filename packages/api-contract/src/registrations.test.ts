import { expect, test } from 'vitest';
import { createRegistrationFieldsSchema } from './registrations';

const schema = createRegistrationFieldsSchema(() => 2027);
const fields = {
  name: 'Name',
  country: 'EG',
  relation: 'parent',
  childBirthYear: 2018,
  phone: '01001234567',
  consent: true,
};

test.each([
  [2027, true],
  [2028, false],
  [18, false],
  [null, false],
])('in 2027 a childBirthYear of %s is valid for a parent: %s', (childBirthYear, isValid) => {
  expect(schema.safeParse({ ...fields, childBirthYear }).success).toBe(isValid);
});

test('drops childBirthYear when relation is self', () => {
  expect(schema.parse({ ...fields, relation: 'self' }).childBirthYear).toBeNull();
});

test('reports all invalid fields together', () => {
  const result = schema.safeParse({ country: 'EG', relation: 'parent', phone: '12' });

  const fieldNames = result.error?.issues.map((issue) => issue.path[0]);
  expect(fieldNames?.sort()).toEqual(['childBirthYear', 'consent', 'name', 'phone']);
});

test('accepts its own output unchanged', () => {
  const output = schema.parse(fields);

  expect(schema.parse(output)).toEqual(output);
});
