import { motion } from '@miqdar/design-tokens';
import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';

type HostedSheet = SheetPanelProps & { id: string };

type SheetActions = {
  upsertSheet: (sheet: HostedSheet) => void;
  closeSheet: (id: string) => void;
};

const SheetActionsContext = createContext<SheetActions | null>(null);

export function useSheetActions(): SheetActions {
  const actions = use(SheetActionsContext);
  if (actions === null) {
    throw new Error('Sheet must be rendered inside SheetHost');
  }
  return actions;
}

/**
 * Draws every Sheet above `children`. BottomSheetModal cannot do this job: after an unmount it
 * still takes taps while it closes, and it never closes if it had not yet started to open.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<HostedSheet[]>([]);
  const hasOpenSheet = sheets.some(({ isOpen }) => isOpen);

  const actions = useMemo<SheetActions>(
    () => ({
      upsertSheet(newSheet) {
        setSheets((current) =>
          current.some(({ id }) => id === newSheet.id)
            ? current.map((sheet) => (sheet.id === newSheet.id ? newSheet : sheet))
            : [...current, newSheet],
        );
      },
      closeSheet(id) {
        setSheets((current) =>
          current.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
        );
        setTimeout(() => {
          setSheets((current) => current.filter((sheet) => sheet.id !== id || sheet.isOpen));
        }, motion.sheetDurationMs);
      },
    }),
    [],
  );

  return (
    <SheetActionsContext value={actions}>
      <View className="flex-1">
        <View
          className="flex-1"
          // Otherwise the next prop would unflatten this view and move the native screens into it.
          collapsable={false}
          importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
        {sheets.map(({ id, ...panelProps }) => (
          <SheetPanel key={id} {...panelProps} />
        ))}
      </View>
    </SheetActionsContext>
  );
}
