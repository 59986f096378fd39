import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { HeroCard, HeroDivider, Icon, Text } from '../../ui';

export function MedicalNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard className="gap-2.5">
      <NoteRow icon="stethoscope" text={t('contact.noMedicines')} />
      <HeroDivider />
      <NoteRow icon="phone" text={t('contact.notForEmergencies')} />
    </HeroCard>
  );
}

function NoteRow({ icon, text }: { icon: 'stethoscope' | 'phone'; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-gap">
      <View className="h-10 w-10 items-center justify-center rounded-tile bg-onBrandOverlay">
        <Icon name={icon} color="onHero" />
      </View>
      <Text size="label" weight="semibold" color="onHero" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
