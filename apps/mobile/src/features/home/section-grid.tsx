import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { IconTile, Text, Touchable, useScaledWindowWidth, useTheme } from '../../ui';

const SECTIONS = [
  { name: 'calculator', icon: 'calculator' },
  { name: 'log', icon: 'lineChart' },
  { name: 'foods', icon: 'bowl' },
  { name: 'articles', icon: 'article' },
  { name: 'videos', icon: 'video' },
  { name: 'contact', icon: 'message' },
  { name: 'meter', icon: 'glucoseMeter' },
  { name: 'guide', icon: 'book' },
] as const;

/** Below this scaled window width, a label does not fit beside its icon. */
const INLINE_LABEL_MIN_WIDTH = 350;

export function SectionGrid(): ReactNode {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const scaledWidth = useScaledWindowWidth();
  const layoutClassName =
    scaledWidth < INLINE_LABEL_MIN_WIDTH ? 'items-start' : 'flex-row items-center';

  return (
    <View className="flex-row flex-wrap gap-gap">
      {SECTIONS.map(({ name, icon }) => (
        <Touchable
          key={name}
          onPress={() => router.navigate(`/${name}`)}
          className={`grow basis-[40%] min-h-[72px] gap-2.5 rounded-card bg-surface p-3 ${layoutClassName}`}
          style={elevation}
        >
          <IconTile name={icon} />
          <Text weight="semibold" className="shrink">
            {t(`common.sections.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
