import type { GlucoseWarning } from '@miqdar/clinical';
import type { Tone } from '@miqdar/design-tokens';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { useServices } from '../services/services-context';
import { Banner } from '../ui';
import { openSafetyPage, type SafetyTopic } from './safety-topics';

const WARNING_STYLES: Record<GlucoseWarning, { tone: Tone; topic: SafetyTopic }> = {
  meterLow: { tone: 'veryLow', topic: 'low' },
  severeLow: { tone: 'veryLow', topic: 'low' },
  checkKetones: { tone: 'veryHigh', topic: 'ketones' },
  meterHigh: { tone: 'veryHigh', topic: 'ketones' },
};

export function GlucoseWarningBanner({ warning }: { warning: GlucoseWarning }): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { tone, topic } = WARNING_STYLES[warning];

  useEffect(() => {
    playHaptic('warning');
  }, [warning, playHaptic]);

  return (
    <Banner
      isAlert
      icon="warning"
      tone={tone}
      title={t(`glucose.warnings.${warning}.title`)}
      description={t(`glucose.warnings.${warning}.description`)}
      onPress={() => openSafetyPage(topic)}
    />
  );
}
