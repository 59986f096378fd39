import { expect, test } from 'vitest';
import { createQuestionDraft } from './question-draft';

test.each([
  ['the name in another spelling', 'أم أحمد', 'أنا أم احمد، متى أقيس؟', 'أنا أم […]، متى أقيس؟'],
  ['a number in Arabic-Indic digits', 'هدى', 'رقمي ٠١٠٠١٢٣٤٥٦٧', 'رقمي […]'],
  ['a spaced international number', 'Sara', 'Call +966 50 123 4567 please', 'Call […] please'],
  ['an email address', 'Sara', 'Write to s.h@example.com today', 'Write to […] today'],
])('the draft omits %s', (_description, name, body, expectedText) => {
  expect(createQuestionDraft({ name, body }).bodyMarkdown).toBe(`> ${expectedText}\n\n`);
});

test('the draft keeps a series of glucose readings', () => {
  const draft = createQuestionDraft({ name: 'Sara', body: 'Readings were 120 180 250 300' });

  expect(draft.bodyMarkdown).toContain('120 180 250 300');
});
