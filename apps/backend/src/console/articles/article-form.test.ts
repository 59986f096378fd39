import { expect, test } from 'vitest';
import { suggestPublishTime } from './article-form';

const NOW = new Date('2027-01-10T22:30Z');

test('with nothing scheduled, the suggestion is 08:00 on the next day in timeZone', () => {
  expect(suggestPublishTime(null, NOW, 'Asia/Riyadh').toString()).toBe('2027-01-12T08:00:00');
});

test('the suggestion is one day after the last scheduled article', () => {
  const suggestion = suggestPublishTime(new Date('2027-01-20T16:00Z'), NOW, 'Asia/Riyadh');

  expect(suggestion.toString()).toBe('2027-01-21T19:00:00');
});
