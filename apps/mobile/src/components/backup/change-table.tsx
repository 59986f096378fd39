import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Checkbox, Divider, Icon, Text } from '../../ui';
import type { ValueChange } from './value-changes';

type ChangeTableProps = { changes: ValueChange[]; keepsStoredValues: boolean };

/** The phone's and the backup's values side by side, with those that will apply highlighted. */
export function ChangeTable({ changes, keepsStoredValues }: ChangeTableProps): ReactNode {
  const { t } = useTranslation();
  const storedLabel = t('backup.changes.phone');
  const backupLabel = t('backup.changes.backup');
  const missingText = t('profile.notSet');

  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row items-end justify-end gap-1.5">
        {[storedLabel, backupLabel].map((label) => (
          <Text key={label} size="caption" color="textSecondary" isCentered className="w-[28%]">
            {label}
          </Text>
        ))}
      </View>
      {changes.map(({ key, label, unitLabel, storedText, backupText }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${label}. ${storedLabel}: ${storedText ?? missingText}. ${backupLabel}: ${backupText ?? missingText}`}
          accessibilityHint={unitLabel}
          className="flex-row items-center gap-1.5"
        >
          <View className="flex-1">
            <Text size="label" weight="semibold">
              {label}
            </Text>
            {unitLabel !== undefined && (
              <Text size="caption" color="textSecondary">
                {unitLabel}
              </Text>
            )}
          </View>
          <ValueCell
            text={storedText}
            isNumeric={unitLabel !== undefined}
            isApplied={keepsStoredValues}
          />
          <ValueCell
            text={backupText}
            isNumeric={unitLabel !== undefined}
            isApplied={!keepsStoredValues}
          />
        </View>
      ))}
    </View>
  );
}

type ChangeSectionProps = ChangeTableProps & {
  /** Offers the choice to keep the phone's values. */
  onKeepChange?: (keepsStoredValues: boolean) => void;
};

export function ChangeSection({
  changes,
  keepsStoredValues,
  onKeepChange,
}: ChangeSectionProps): ReactNode {
  const { t } = useTranslation();
  const color = keepsStoredValues ? 'primary' : 'high';
  return (
    <>
      <Divider />
      <View className="flex-row items-center gap-2">
        <Icon name={keepsStoredValues ? 'shield' : 'warning'} color={color} size={20} />
        <Text weight="semibold" color={color} className="flex-1">
          {t(keepsStoredValues ? 'backup.changes.kept' : 'backup.changes.replaced')}
        </Text>
      </View>
      <ChangeTable changes={changes} keepsStoredValues={keepsStoredValues} />
      {onKeepChange && (
        <Checkbox
          label={t('backup.changes.keep')}
          isChecked={keepsStoredValues}
          onChange={onKeepChange}
        />
      )}
    </>
  );
}

type ValueCellProps = { text: string | null; isNumeric: boolean; isApplied: boolean };

function ValueCell({ text, isNumeric, isApplied }: ValueCellProps): ReactNode {
  const { t } = useTranslation();
  const isMono = isNumeric && text !== null;
  return (
    <View
      className={clsx(
        'min-h-10 w-[28%] justify-center rounded-tile p-1',
        isApplied ? 'bg-primaryContainer' : 'bg-surface',
      )}
    >
      <Text
        size={isMono ? 'subheading' : 'label'}
        weight={isApplied ? 'semibold' : 'regular'}
        color={isApplied ? 'primary' : 'textSecondary'}
        isMono={isMono}
        isCentered
      >
        {text ?? t('profile.notSet')}
      </Text>
    </View>
  );
}
