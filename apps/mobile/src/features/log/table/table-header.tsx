import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../data/hooks';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import { ListGroupCell, Text } from '../../../ui';
import { TableColumns, useHasNoteColumn } from './table-columns';

export function TableHeader(): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const hasNoteColumn = useHasNoteColumn();
  return (
    <ListGroupCell isFirst isLast={false}>
      <View accessible className="px-card pb-2 pt-3">
        <TableColumns
          time={<ColumnTitle title={t('log.columns.time')} />}
          glucose={
            <ColumnTitle title={t('log.columns.glucose')} unit={t(`glucose.units.${unit}`)} />
          }
          carbs={<ColumnTitle title={t('log.columns.carbs')} unit={t('quantity.gramsSymbol')} />}
          insulin={
            <ColumnTitle title={t('log.columns.insulin')} unit={t('quantity.unitsSymbol')} />
          }
          note={hasNoteColumn && <ColumnTitle title={t('log.columns.note')} />}
        />
      </View>
    </ListGroupCell>
  );
}

/** The blank default for `unit` keeps every title on the same line. */
function ColumnTitle({ title, unit = ' ' }: { title: string; unit?: string }): ReactNode {
  return (
    <>
      <Text size="caption" weight="semibold">
        {title}
      </Text>
      <Text size="caption" color="textSecondary">
        {unit}
      </Text>
    </>
  );
}
