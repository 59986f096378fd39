import { subHours } from 'date-fns';
import type { ContactMessage } from '../../../apps/mobile/src/database/schema';
import type { Language } from '../../../apps/mobile/src/i18n/language';
import { NOW_MS } from '../../../test/support/fixtures';
import type { Scenario } from '../scenario';

const TEXTS = {
  ar: {
    name: 'أم ليلى',
    pending: 'سنسافر بالسيارة في الصيف. كيف أحفظ الإنسولين في الطريق؟',
    sent: 'ماذا أضع في حقيبة المدرسة لابنتي؟',
    failed: 'هل يمكن أن تشارك ليلى في حصة السباحة؟',
    answered: 'متى أعيد القياس بعد علاج الهبوط؟',
    reply: 'أهلًا بك. يُعاد القياس من الإصبع بعد 15 دقيقة، وإن بقي منخفضًا تُكرر الكمية نفسها.',
  },
  en: {
    name: 'Mona',
    pending: 'We are driving south this summer. How do I keep insulin cool on the way?',
    sent: "What should go in my daughter's school bag?",
    failed: 'Can Layla join the swimming class?',
    answered: 'When do I test again after treating a low?',
    reply: 'Test with a finger-stick after 15 minutes. If it is still low, repeat the same amount.',
  },
};

function createMessages(language: Language): ContactMessage[] {
  const texts = TEXTS[language];
  return (['sent', 'answered', 'failed'] as const).map((status, index) => ({
    id: status,
    name: texts.name,
    childAge: 7,
    body: texts[status],
    reply: status === 'answered' ? texts.reply : null,
    status,
    failedAttemptCount: 0,
    serverId: status === 'failed' ? null : status,
    createdAt: subHours(NOW_MS, index * 27 + 2).getTime(),
    sentAt: null,
  }));
}

export const runScenario: Scenario = async ({ language, t, apiUrl, openApp, capture }) => {
  const texts = TEXTS[language];
  let page = await openApp({ path: '/messages' });
  await capture('messages-empty');
  await page.getByRole('button', { name: t('contact.messages.ask') }).click();
  await capture('form-empty');

  const sendButton = page.getByRole('button', { name: t('outbox.send'), exact: true });
  await page.getByLabel(t('contact.childAge')).fill('70');
  await sendButton.click();
  await capture('form-errors');

  await page.context().setOffline(true);
  await page.getByLabel(t('outbox.name')).fill(texts.name);
  await page.getByLabel(t('contact.childAge')).fill('7');
  await page.getByLabel(t('contact.question')).fill(texts.pending);
  await capture('form-offline');
  await sendButton.click();
  await capture('messages-pending');

  const seed = { rows: { contactMessages: createMessages(language) } };
  page = await openApp({ path: '/messages', seed, apiUrl });
  await capture('messages-filled');
  await page.route('**/messages/*', (route) => route.abort());
  await page.clock.fastForward('00:11');
  await page.getByRole('button', { name: t('common.delete') }).click();
  await capture('messages-poll-failed-delete');

  await openApp({
    path: '/messages',
    sqlFault: { pattern: 'from "contact_messages"', kind: 'reject' },
  });
  await capture('messages-error');
};
