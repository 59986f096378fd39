import type { IconName } from '@miqdar/design-tokens';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import { useServices } from '../services/services-context';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { IconTile } from './icon';
import { ModalLayer } from './modal-layer';
import { Text } from './text';
import { useTheme } from './theme';
import { useAsyncAction } from './use-async-action';

type ConfirmDialogProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** When it returns a promise that rejects, the dialog shows the failure and stays open. */
  onConfirm: () => unknown;
  onCancel: () => void;
  children?: ReactNode;
};

/** A modal question. It is open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'warning',
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const { playHaptic } = useServices();
  const confirmAction = useAsyncAction(async () => onConfirm());

  useEffect(() => {
    Keyboard.dismiss();
    playHaptic('warning');
  }, [playHaptic]);

  return (
    <ModalLayer title={title} onRequestClose={onCancel}>
      <View className="flex-1 items-center justify-center px-screen py-14">
        <View
          className="max-h-full w-full max-w-[380px] rounded-sheet bg-surface"
          style={elevation}
        >
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            <View className="gap-gap p-5">
              <IconTile name={icon} tone={isDestructive ? 'low' : 'high'} size={48} />
              <Text role="heading" size="heading" weight="bold">
                {title}
              </Text>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
              {children}
              {confirmAction.hasFailed && <ErrorBanner message={t('common.actionFailed')} />}
              <View className="mt-1 gap-2">
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'danger' : 'primary'}
                  isPending={confirmAction.isPending}
                  onPress={confirmAction.run}
                />
                <Button
                  label={cancelLabel ?? t('common.cancel')}
                  variant="secondary"
                  onPress={onCancel}
                />
              </View>
            </View>
          </ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}
