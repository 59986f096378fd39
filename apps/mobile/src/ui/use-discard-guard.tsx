import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { DiscardDialog } from './discard-dialog';

export type DiscardGuard = {
  /** Render this in the form's screen. */
  discardDialog: ReactNode;
  /** Call after a successful save and before navigating, to leave without the question. */
  disableGuard: () => void;
};

/** Asks before a back button or gesture removes a screen whose form `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    disableGuard() {
      isDisabledRef.current = true;
    },
    discardDialog: blockedAction && (
      <DiscardDialog
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
