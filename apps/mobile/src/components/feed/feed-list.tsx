import { spacing } from '@miqdar/design-tokens';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useBottomPadding } from '../../ui';
import { SyncFooter } from './sync-notices';
import type { FeedSync } from './use-feed-sync';

type FeedListProps<Item> = FlashListProps<Item> & { sync: FeedSync; ref?: Ref<FlashListRef<Item>> };

/** A list of cached items that syncs on a pull and ends with the last sync time. */
export function FeedList<Item extends { id: string }>({
  sync,
  ...props
}: FeedListProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      // The default would keep newly synced items out of view, above the first visible one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
      refreshControl={sync.refreshControl}
      ListFooterComponent={<SyncFooter sync={sync} />}
      {...props}
    />
  );
}
