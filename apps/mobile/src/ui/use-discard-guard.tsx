import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from '../i18n/use-translation';
import { ConfirmDialog } from './confirm-dialog';

export type DiscardGuard = {
  /** Render this in the form's screen. */
  discardDialog: ReactNode;
  /** Call after a successful save and before navigating, to leave without the question. */
  disableGuard: () => void;
};

/** Asks before a back button or gesture removes a screen whose form `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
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
      <ConfirmDialog
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
