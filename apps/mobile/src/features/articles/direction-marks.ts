import { isDomElement, type DomVisitorCallbacks, type Node } from 'react-native-render-html';
import { markDirection } from '../../components/feed/content-language';
import type { Language } from '../../i18n';

const INLINE_TAGS = ['a', 'em', 'strong'];

function startsLine({ prev, parent }: Node): boolean {
  if (prev !== null) return isDomElement(prev) && !INLINE_TAGS.includes(prev.tagName);
  return isDomElement(parent) && INLINE_TAGS.includes(parent.tagName) ? startsLine(parent) : true;
}

/** Applies `markDirection` to the first text of each block and after each line break. */
export function createDirectionMarkVisitors(language: Language): DomVisitorCallbacks {
  return {
    onText(text) {
      if (startsLine(text)) text.data = markDirection(text.data, language);
    },
  };
}
