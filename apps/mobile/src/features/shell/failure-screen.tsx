import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { Banner, ErrorState, Screen, ScreenBody } from '../../ui';

type FailureScreenProps = { cause: 'database' | 'render'; onRetry: () => void };

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <ScreenBody>
        <ErrorState
          title={t(`shell.failure.${cause}.title`)}
          description={t(`shell.failure.${cause}.description`)}
          onRetry={onRetry}
        />
        <Banner icon="stethoscope" title={t('shell.failure.carePlan')} />
      </ScreenBody>
    </Screen>
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen cause="render" onRetry={retry} />;
}
