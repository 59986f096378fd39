import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useScaledWindowWidth } from '../../../ui';

/** Below this scaled window width, the note moves under the other columns. */
const NOTE_COLUMN_MIN_WIDTH = 375;

/** Each width fits the column's longest content at a font scale of 1. */
const VALUE_COLUMNS = [
  { name: 'time', width: 62 },
  { name: 'glucose', width: 80 },
  { name: 'carbs', width: 53 },
  { name: 'insulin', width: 53 },
] as const;

type Cells = Record<(typeof VALUE_COLUMNS)[number]['name'] | 'note', ReactNode>;

export function useHasNoteColumn(): boolean {
  const scaledWidth = useScaledWindowWidth();
  return scaledWidth >= NOTE_COLUMN_MIN_WIDTH;
}

/** Aligns the cells of the header and of each row. Large text wraps cells instead of clipping. */
export function TableColumns(cells: Cells): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasNoteColumn = useHasNoteColumn();

  return (
    <>
      <View className="flex-row flex-wrap items-start">
        {VALUE_COLUMNS.map(({ name, width }) => (
          <View
            key={name}
            className="min-h-7 items-start justify-center"
            style={{ width: width * fontScale, flexGrow: hasNoteColumn ? 0 : 1 }}
          >
            {cells[name]}
          </View>
        ))}
        {hasNoteColumn && <View className="flex-1 items-start">{cells.note}</View>}
      </View>
      {!hasNoteColumn && cells.note}
    </>
  );
}
