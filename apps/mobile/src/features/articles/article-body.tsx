import { fontFamilies, fontSizes, spacing } from '@miqdar/design-tokens';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { RenderHTML, type RenderersProps } from 'react-native-render-html';
import { useTranslation } from '../../i18n';
import { getMaxFontScale, useTheme } from '../../ui';
import { createDirectionMarkVisitors } from './direction-marks';
import { HTML_RENDERERS } from './html-renderers';
import { createHtmlStyles } from './html-styles';

const SYSTEM_FONTS = Object.values(fontFamilies).flatMap((weights) => Object.values(weights));
const DEFAULT_TEXT_PROPS = { maxFontSizeMultiplier: getMaxFontScale('subheading') };
/** An image would tell its host who reads the article. */
const IGNORED_TAGS = ['img'];

type ArticleBodyProps = { html: string; onLinkPress: (link: string) => void };

/** Renders `html` in the language of the enclosing LanguageScope. */
export function ArticleBody({ html, onLinkPress }: ArticleBodyProps): ReactNode {
  const { language } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();

  // RenderHTML parses the document again whenever one of its props changes identity.
  const source = useMemo(() => ({ html }), [html]);
  const styles = useMemo(() => createHtmlStyles(language, colors), [language, colors]);
  const domVisitors = useMemo(() => createDirectionMarkVisitors(language), [language]);
  const renderersProps = useMemo<Partial<RenderersProps>>(
    () => ({ a: { onPress: (_event, href) => onLinkPress(href) } }),
    [onLinkPress],
  );

  // React 19 ignores the library's defaultProps, so every engine option is explicit.
  return (
    <RenderHTML
      source={source}
      contentWidth={width - 2 * spacing.screen}
      enableUserAgentStyles={false}
      enableCSSInlineProcessing={false}
      emSize={fontSizes.subheading}
      systemFonts={SYSTEM_FONTS}
      baseStyle={styles.baseStyle}
      tagsStyles={styles.tagsStyles}
      ignoredDomTags={IGNORED_TAGS}
      domVisitors={domVisitors}
      renderers={HTML_RENDERERS}
      renderersProps={renderersProps}
      defaultTextProps={DEFAULT_TEXT_PROPS}
    />
  );
}
