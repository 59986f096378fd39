import type { IconName, Tone } from '@miqdar/design-tokens';
import { router } from 'expo-router';

export const SAFETY_TOPICS = {
  low: { icon: 'lowGlucose', tone: 'low' },
  unconscious: { icon: 'warning', tone: 'veryLow' },
  ketones: { icon: 'bloodDrop', tone: 'veryHigh' },
  illness: { icon: 'thermometer', tone: 'high' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export type SafetyTopic = keyof typeof SAFETY_TOPICS;

export function openSafetyPage(topic: SafetyTopic): void {
  router.navigate(`/safety/${topic}`);
}
