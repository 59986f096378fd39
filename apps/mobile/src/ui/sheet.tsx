import { useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { DiscardDialog } from './discard-dialog';
import { useSheetActions } from './sheet-host';
import { Text } from './text';
import { useBackButton } from './use-back-button';

type SheetProps = {
  title?: string;
  /** While true, the backdrop and the back button ask before closing, and dragging does not close. */
  isDirty?: boolean;
  onClose: () => void;
  /** The content and its dialogs. They render in SheetHost, outside the screen's contexts. */
  children: ReactNode;
};

/** A bottom sheet sized to its content. It is open for as long as it is mounted. */
export function Sheet({ title, isDirty = false, onClose, children }: SheetProps): ReactNode {
  const id = useId();
  const { upsertSheet, closeSheet } = useSheetActions();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  const requestClose = isDirty ? () => setIsDiscardDialogOpen(true) : onClose;
  useBackButton(requestClose);

  useLayoutEffect(() => {
    upsertSheet({
      id,
      isOpen: true,
      canDragToClose: !isDirty,
      onRequestClose: requestClose,
      children: (
        <>
          {title !== undefined && (
            <Text role="heading" size="heading" weight="bold">
              {title}
            </Text>
          )}
          {children}
          {isDiscardDialogOpen && (
            <DiscardDialog onConfirm={onClose} onCancel={() => setIsDiscardDialogOpen(false)} />
          )}
        </>
      ),
    });
  });
  useLayoutEffect(() => () => closeSheet(id), [closeSheet, id]);

  return null;
}
