import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../data/hooks';
import { selectOutboxLoadStatus } from '../data/outbox/slice';
import { loadOutbox } from '../data/outbox/thunks';
import { ErrorState, ScreenBody, SkeletonList } from '../ui';

/** Renders a screen's body once the outbox is loaded, and its loading or error state until then. */
export function OutboxGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(selectOutboxLoadStatus);

  if (loadStatus === 'ready') return children;
  return (
    <ScreenBody>
      {loadStatus === 'loading' ? (
        <SkeletonList rowCount={4} />
      ) : (
        <ErrorState onRetry={() => dispatch(loadOutbox())} />
      )}
    </ScreenBody>
  );
}
