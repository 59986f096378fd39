import { logoPaths } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { PRINT_COLORS as COLORS } from './print-document';

/** Every drawing is an A4 page in these coordinates, in the paper's colours in both themes. */
export const DRAWING_SIZE = { width: 105, height: 148 };

type StrokesProps = { path: string; color?: string; width?: number };

function Strokes({ path, color = COLORS.inputBorder, width = 2 }: StrokesProps): ReactNode {
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" />;
}

type TextGrid = {
  columnXs: number[];
  top: number;
  rowHeight: number;
  rowCount: number;
  length: number;
};

/** Returns a path with one horizontal stroke in each cell of a grid. */
function createGridPath({ columnXs, top, rowHeight, rowCount, length }: TextGrid): string {
  const rowYs = Array.from({ length: rowCount }, (_, index) => top + index * rowHeight);
  return rowYs.flatMap((y) => columnXs.map((x) => `M${x} ${y}h${length}`)).join('');
}

function Letterhead(): ReactNode {
  return (
    <>
      <Path d={logoPaths.drop} fill={COLORS.brand} transform="translate(5.5 6) scale(0.55)" />
      <Strokes path="M21 10h16M78 10h18" width={1.6} />
      <Strokes path="M22 15.5h26" color={COLORS.text} width={3.4} />
      <Strokes path="M8 21.5h89" color={COLORS.brand} width={0.8} />
    </>
  );
}

export function SummaryDrawing(): ReactNode {
  return (
    <>
      <Letterhead />
      {[8, 31, 54, 77].map((x) => (
        <Rect key={x} x={x} y={26} width={20} height={14} rx={3} fill={COLORS.primaryContainer} />
      ))}
      <Strokes path="M13 33h9M36 33h7M59 33h10M82 33h8" color={COLORS.brand} width={3.4} />
      <Strokes path="M9 47h14M9 54h18M9 61h11" />
      <Strokes path="M35 47h60M35 54h60M35 61h60" color={COLORS.neutralContainer} width={3.6} />
      <Strokes path="M35 47h14" color={COLORS.high} width={3.6} />
      <Strokes path="M35 54h42" color={COLORS.inRange} width={3.6} />
      <Strokes path="M35 61h3" color={COLORS.low} width={3.6} />
      <Rect x={8} y={86} width={89} height={20} fill={COLORS.inRangeContainer} />
      <Strokes path="M8 71h89M8 115h89" color={COLORS.border} width={0.8} />
      <Strokes
        path="M15 97h.1M29 101h.1M32 91h.1M36 97h.1M47 94h.1M53 101h.1M55 89h.1M61 96h.1M73 91h.1M77 100h.1M84 94h.1M91 99h.1"
        color={COLORS.inRange}
        width={3}
      />
      <Strokes path="M38 81h.1M58 76h.1M80 82h.1" color={COLORS.high} width={3} />
      <Strokes path="M66 110h.1" color={COLORS.low} width={3} />
      <Rect x={8} y={121} width={89} height={6} fill={COLORS.primaryContainer} />
      <Strokes
        path={createGridPath({
          columnXs: [11, 44, 74],
          top: 132,
          rowHeight: 6,
          rowCount: 2,
          length: 14,
        })}
      />
    </>
  );
}

export function CareSheetDrawing(): ReactNode {
  const rows = { top: 80, rowHeight: 7.5, rowCount: 6 };
  return (
    <>
      <Letterhead />
      <Rect x={8} y={26} width={89} height={34} rx={4} fill={COLORS.lowContainer} />
      <Path d="M8 35v-5q0-4 4-4h81q4 0 4 4v5z" fill={COLORS.veryLow} />
      <Strokes path="M14 30.5h40" color={COLORS.surface} width={2.4} />
      <Strokes path="M20 41v12m-5-5l5 5l5-5" color={COLORS.veryLow} width={2.4} />
      <Strokes path="M34 41.5h55M34 47.5h42M34 53.5h48" color={COLORS.textSecondary} />
      {[8, 55].map((x) => (
        <Rect
          key={x}
          x={x}
          y={66}
          width={42}
          height={57}
          fill={COLORS.surfaceAlt}
          stroke={COLORS.brand}
          strokeWidth={0.8}
        />
      ))}
      <Path d="M8 66h42v8h-42zM55 66h42v8h-42z" fill={COLORS.brand} />
      <Rect x={55.5} y={106} width={41} height={16.5} fill={COLORS.highContainer} />
      <Strokes path={createGridPath({ ...rows, columnXs: [13, 60], length: 13 })} />
      <Strokes
        path={createGridPath({ ...rows, columnXs: [37, 84], length: 7 })}
        color={COLORS.text}
        width={2.8}
      />
      <Rect x={8} y={128} width={89} height={12} rx={4} fill={COLORS.primaryContainer} />
      <Strokes path="M14 134h20M43 134h20M72 134h12" color={COLORS.brand} width={2.8} />
    </>
  );
}

export function SpreadsheetDrawing(): ReactNode {
  const rows = { top: 26, rowHeight: 12, rowCount: 10 };
  return (
    <>
      <Strokes
        path={`M8 20v120M34 20v120M55 20v120M76 20v120M97 20v120${createGridPath({ ...rows, top: 32, columnXs: [8], length: 89 })}`}
        color={COLORS.border}
        width={0.8}
      />
      <Path d="M7.6 20v-8q0-4 4-4h81.8q4 0 4 4v8z" fill={COLORS.brand} />
      <Strokes path="M13 14h15M39 14h11M60 14h11M81 14h11" color={COLORS.surface} width={2.4} />
      <Strokes path={createGridPath({ ...rows, columnXs: [13], length: 16 })} />
      <Strokes
        path={createGridPath({ ...rows, columnXs: [39], length: 10 })}
        color={COLORS.text}
        width={2.6}
      />
      <Strokes path={createGridPath({ ...rows, columnXs: [60, 81], length: 6 })} />
    </>
  );
}
