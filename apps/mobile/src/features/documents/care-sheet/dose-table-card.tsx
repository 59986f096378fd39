import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Card, Chip, Text } from '../../../ui';
import type { DoseCellView, DoseRowView, DoseTableView } from './dose-table-view';

const CELL_CLASS_NAME = 'flex-1 flex-row flex-wrap items-baseline justify-center gap-x-1';

/** Shows a table of the printed sheet, one column at a time, since a share sheet may have no preview. */
export function DoseTableCard({ table }: { table: DoseTableView }): ReactNode {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const columnIndex = Math.min(selectedIndex, table.columns.length - 1);

  return (
    <Card className="gap-gap pb-2">
      <View className="gap-1">
        <Text role="heading" size="subheading" weight="semibold">
          {table.title}
        </Text>
        <Text size="label" color="textSecondary">
          {table.rule}
        </Text>
      </View>
      {table.columns.length > 1 && (
        <View role="radiogroup" aria-label={table.title} className="flex-row flex-wrap gap-2">
          {table.columns.map(({ name, hours }, index) => (
            <Chip
              key={hours}
              role="radio"
              label={name || hours}
              isSelected={index === columnIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      )}
      <View>
        <View className="flex-row items-center rounded-tile bg-primaryContainer py-1.5">
          <ColumnHeading name={table.heading} detail={table.unit} />
          <ColumnHeading
            name={t('careSheet.dose')}
            detail={table.columns[columnIndex]?.hours ?? ''}
          />
        </View>
        {table.rows.map((row, index) => (
          <DoseRow key={row.range} row={row} cell={row.cells[columnIndex]} isFirst={index === 0} />
        ))}
      </View>
    </Card>
  );
}

function ColumnHeading({ name, detail }: { name: string; detail: string }): ReactNode {
  return (
    <View accessible className="flex-1">
      <Text size="label" weight="semibold" color="primary" isCentered>
        {name}
      </Text>
      {detail !== '' && (
        <Text size="caption" color="primary" isCentered>
          {detail}
        </Text>
      )}
    </View>
  );
}

type DoseRowProps = { row: DoseRowView; cell: DoseCellView | undefined; isFirst: boolean };

function DoseRow({ row, cell, isFirst }: DoseRowProps): ReactNode {
  const color = row.isLow ? 'low' : 'text';
  return (
    <View
      accessible
      role="summary"
      className={clsx('min-h-9 flex-row items-center py-1', !isFirst && 'border-t border-border')}
    >
      <View className={CELL_CLASS_NAME}>
        <Text size="label" color={color} isMono={cell !== undefined}>
          {row.range}
        </Text>
        {row.rangeUnit !== undefined && (
          <Text size="caption" color="textSecondary">
            {row.rangeUnit}
          </Text>
        )}
      </View>
      {cell === undefined ? (
        <Text size="label" weight="semibold" color={color} isCentered className="flex-1">
          {row.instruction}
        </Text>
      ) : (
        <View className={CELL_CLASS_NAME}>
          {cell.amount !== '' && (
            <Text weight="semibold" isMono>
              {cell.amount}
            </Text>
          )}
          <Text size="caption" color="textSecondary">
            {cell.word}
          </Text>
        </View>
      )}
    </View>
  );
}
