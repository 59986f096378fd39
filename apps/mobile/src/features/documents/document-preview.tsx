import { shadows } from '@miqdar/design-tokens';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { isRtlLanguage, type Language } from '../../i18n';
import type { DocumentKind } from './document-kinds';
import {
  CareSheetDrawing,
  DRAWING_SIZE,
  SpreadsheetDrawing,
  SummaryDrawing,
} from './page-drawings';
import { PRINT_COLORS } from './print-document';

const FIRST_PAGE_DRAWINGS: Record<DocumentKind, ComponentType> = {
  report: SummaryDrawing,
  careSheet: CareSheetDrawing,
  csv: SpreadsheetDrawing,
};

type DocumentPreviewProps = { kind: DocumentKind; language: Language; width: number };

/** A drawing of the document's layout, mirrored for an Arabic document. */
export function DocumentPreview({ kind, language, width }: DocumentPreviewProps): ReactNode {
  const Drawing = FIRST_PAGE_DRAWINGS[kind];
  return (
    <View aria-hidden style={{ transform: [{ scaleX: isRtlLanguage(language) ? -1 : 1 }] }}>
      {kind === 'report' && (
        <View
          className="absolute"
          style={{ opacity: 0.7, transform: [{ translateX: width / 20 }, { rotate: '5deg' }] }}
        >
          <Paper width={width} />
        </View>
      )}
      <Paper width={width}>
        <Drawing />
      </Paper>
    </View>
  );
}

function Paper({ width, children }: { width: number; children?: ReactNode }): ReactNode {
  const height = (width * DRAWING_SIZE.height) / DRAWING_SIZE.width;
  return (
    <View
      style={{
        backgroundColor: PRINT_COLORS.surface,
        borderRadius: width / 20,
        boxShadow: shadows.high,
      }}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
