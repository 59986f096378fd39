import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { selectHasLibraryLoaded, selectLibraryStatus } from '../../data/foods/slice';
import { loadFoodLibrary } from '../../data/foods/thunks';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { useTranslation } from '../../i18n';
import { ErrorState, ScreenBody, SkeletonList } from '../../ui';

/** Loads the food library while its screen is focused, and renders `children` once it is there. */
export function LibraryGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const status = useAppSelector(selectLibraryStatus);
  const hasLoaded = useAppSelector(selectHasLibraryLoaded);

  useEffect(() => {
    if (isFocused && status === 'stale') void dispatch(loadFoodLibrary());
  }, [dispatch, isFocused, status]);

  if (hasLoaded) return children;
  return (
    <ScreenBody>
      {status === 'failed' ? (
        <ErrorState
          title={t('foods.search.loadFailed')}
          description={t('foods.search.loadFailedHint')}
          onRetry={() => dispatch(loadFoodLibrary())}
        />
      ) : (
        <SkeletonList />
      )}
    </ScreenBody>
  );
}
