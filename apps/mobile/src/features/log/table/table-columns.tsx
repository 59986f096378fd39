import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Below this window width, in units of scaled text, the note moves under the other columns. */
const NOTE_COLUMN_MIN_WIDTH = 375;

/** The width of each column's longest content, at a font scale of 1. */
const COLUMN_WIDTHS = { time: 62, glucose: 80, carbs: 50, insulin: 52, note: 60 };

type ColumnName = keyof typeof COLUMN_WIDTHS;

export function useHasNoteColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= NOTE_COLUMN_MIN_WIDTH;
}

/** Aligns the cells of the header and of each row. Large text wraps cells instead of clipping. */
export function TableColumns(cells: Record<ColumnName, ReactNode>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasNoteColumn = useHasNoteColumn();

  function renderCell(name: ColumnName): ReactNode {
    const flexGrow = name === 'note' || !hasNoteColumn ? 1 : 0;
    return (
      <View className="items-start" style={{ width: COLUMN_WIDTHS[name] * fontScale, flexGrow }}>
        {cells[name]}
      </View>
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center">
        {renderCell('time')}
        {renderCell('glucose')}
        {renderCell('carbs')}
        {renderCell('insulin')}
        {hasNoteColumn && renderCell('note')}
      </View>
      {!hasNoteColumn && <View className="flex-row flex-wrap gap-x-2">{cells.note}</View>}
    </>
  );
}
