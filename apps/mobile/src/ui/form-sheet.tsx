import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from '../i18n/use-translation';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { useToast } from './toast';
import { useAsyncAction } from './use-async-action';

type FormSheetProps<Values extends FieldValues, Output> = {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
};

/** A short form in a Sheet, which closes after a successful save. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const saveAction = useAsyncAction(
    form.handleSubmit(async (values) => {
      await onSave(values);
      showSuccess(t('common.saved'));
      onClose();
    }),
  );

  return (
    <Sheet title={title} isDirty={form.formState.isDirty} onClose={onClose}>
      {children}
      {saveAction.hasFailed && <ErrorBanner message={t('common.saveFailed')} />}
      <Button
        label={t('common.save')}
        isPending={saveAction.isPending}
        onPress={saveAction.run}
        className="mt-1"
      />
    </Sheet>
  );
}
