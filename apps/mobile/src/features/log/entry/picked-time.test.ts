import { expect, test } from '@jest/globals';
import { resolvePickedTime } from './picked-time';

test('keeps currentMs when the minute is unchanged', () => {
  const currentMs = Date.parse('2027-01-10T08:00:42+02:00');

  expect(resolvePickedTime(Date.parse('2027-01-10T08:00+02:00'), currentMs)).toBe(currentMs);
});

test('drops the seconds of a changed minute', () => {
  const timeMs = resolvePickedTime(
    Date.parse('2027-01-10T08:00:42+02:00'),
    Date.parse('2027-01-10T14:00:42+02:00'),
  );

  expect(timeMs).toBe(Date.parse('2027-01-10T08:00+02:00'));
});

test.each([
  ['+03:00', '+02:00'],
  ['+02:00', '+03:00'],
])(
  'resolves a repeated minute picked at %s to the nearer one at %s',
  (pickedOffset, currentOffset) => {
    const timeMs = resolvePickedTime(
      Date.parse(`2027-10-28T23:10${pickedOffset}`),
      Date.parse(`2027-10-28T23:30${currentOffset}`),
    );

    expect(timeMs).toBe(Date.parse(`2027-10-28T23:10${currentOffset}`));
  },
);
