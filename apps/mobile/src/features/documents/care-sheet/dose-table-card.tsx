import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text } from '../../../ui';
import type { DoseRowView, DoseTableView } from './dose-table-view';

/** Shows a table of the printed sheet, since Android's share sheet has no preview. */
export function DoseTableCard({ table }: { table: DoseTableView }): ReactNode {
  return (
    <Card hasPadding={false} className="p-2">
      <View className="gap-1 p-2 pb-3">
        <Text role="heading" size="subheading" weight="semibold">
          {table.title}
        </Text>
        <Text size="label" color="textSecondary">
          {table.rule}
        </Text>
      </View>
      <View className="flex-row items-center rounded-tile bg-primaryContainer py-1.5">
        <ColumnHeading name={table.heading} detail={table.unit} className="w-[34%]" />
        {table.columns.map(({ name, hours }) => (
          <ColumnHeading key={hours} name={name} detail={hours} className="flex-1" />
        ))}
      </View>
      {table.rows.map((row, index) => (
        <DoseRow key={row.range} row={row} isFirst={index === 0} />
      ))}
    </Card>
  );
}

type ColumnHeadingProps = { name: string; detail: string; className: string };

function ColumnHeading({ name, detail, className }: ColumnHeadingProps): ReactNode {
  return (
    <View accessible className={className}>
      {name !== '' && (
        <Text size="caption" weight="semibold" color="primary" isCentered numberOfLines={1}>
          {name}
        </Text>
      )}
      {detail !== '' && (
        <Text size="caption" color="primary" isCentered>
          {detail}
        </Text>
      )}
    </View>
  );
}

type DoseRowProps = { row: DoseRowView; isFirst: boolean };

function DoseRow({ row, isFirst }: DoseRowProps): ReactNode {
  const color = row.isLow ? 'low' : 'text';
  const cellClassName =
    row.cells.length > 2
      ? 'items-center'
      : 'flex-row flex-wrap items-baseline justify-center gap-x-1';
  return (
    <View
      accessible
      className={clsx('min-h-9 flex-row items-center py-1', !isFirst && 'border-t border-border')}
    >
      <View className="w-[34%] flex-row flex-wrap items-baseline justify-center gap-x-1">
        <Text size="label" color={color} isMono={row.instruction === null}>
          {row.range}
        </Text>
        {row.rangeUnit !== undefined && (
          <Text size="caption" color="textSecondary">
            {row.rangeUnit}
          </Text>
        )}
      </View>
      {row.cells.map(({ amount, word }, index) => (
        <View key={index} className={clsx('flex-1', cellClassName)}>
          {amount !== '' && (
            <Text weight="semibold" isMono>
              {amount}
            </Text>
          )}
          <Text size="caption" color="textSecondary">
            {word}
          </Text>
        </View>
      ))}
      {row.instruction !== null && (
        <Text size="label" weight="semibold" color={color} isCentered className="flex-1">
          {row.instruction}
        </Text>
      )}
    </View>
  );
}
