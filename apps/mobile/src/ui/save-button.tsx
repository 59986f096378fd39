import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { ErrorBanner } from './banner';
import { Button } from './button';

type SaveButtonProps = ComponentProps<typeof Button> & { hasFailed: boolean };

/** A Button that stores something, with the error of its last attempt above it. */
export function SaveButton({ hasFailed, ...props }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {hasFailed && <ErrorBanner message={t('common.saveFailed')} />}
      <Button {...props} />
    </>
  );
}
