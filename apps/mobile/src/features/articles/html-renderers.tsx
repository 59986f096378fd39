import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  TNodeChildrenRenderer,
  type CustomRendererProps,
  type CustomTagRendererRecord,
  type TBlock,
} from 'react-native-render-html';
import { useTranslation } from '../../i18n';
import { Divider, getMaxFontScale, Text } from '../../ui';
import { READING_LINE_HEIGHTS } from './html-styles';

type BlockProps = CustomRendererProps<TBlock>;

function Body({ tnode }: BlockProps): ReactNode {
  return (
    <View className="gap-3.5">
      <TNodeChildrenRenderer tnode={tnode} />
    </View>
  );
}

function Callout({ tnode }: BlockProps): ReactNode {
  return (
    <View className="flex-row gap-gap rounded-card bg-primaryContainer p-card">
      <View className="w-1 rounded-pill bg-primary" />
      <View className="flex-1 gap-2">
        <TNodeChildrenRenderer tnode={tnode} />
      </View>
    </View>
  );
}

function NumberMarker({ itemNumber }: { itemNumber: number }): ReactNode {
  return (
    <View className="min-h-6 min-w-6 justify-center rounded-pill bg-primary px-1.5">
      <Text size="label" weight="semibold" color="onPrimary" isMono isCentered>
        {itemNumber}
      </Text>
    </View>
  );
}

/** A flex row follows the inherited direction; the library's own markers use left and right. */
function List({ tnode }: BlockProps): ReactNode {
  const { language } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const lineHeight =
    READING_LINE_HEIGHTS[language] * Math.min(fontScale, getMaxFontScale('subheading'));
  const firstNumber = Number(tnode.attributes.start ?? 1);

  return (
    <View className="gap-2.5">
      {tnode.children.map((item, index) => (
        <View key={item.nodeIndex} className="flex-row gap-2.5">
          <View className="justify-center" style={{ height: lineHeight }}>
            {tnode.tagName === 'ol' ? (
              <NumberMarker itemNumber={firstNumber + index} />
            ) : (
              <View className="mx-1 h-1.5 w-1.5 rounded-pill bg-primary" />
            )}
          </View>
          <View className="flex-1 gap-2">
            <TNodeChildrenRenderer tnode={item} />
          </View>
        </View>
      ))}
    </View>
  );
}

export const HTML_RENDERERS: CustomTagRendererRecord = {
  body: Body,
  blockquote: Callout,
  ol: List,
  ul: List,
  hr: () => <Divider className="my-2" />,
};
