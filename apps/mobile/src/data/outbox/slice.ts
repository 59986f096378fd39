import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxItem } from './repository';

type OutboxState = {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Oldest first. */
  items: OutboxItem[];
};

const initialState: OutboxState = { loadStatus: 'loading', items: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxLoaded(state, { payload }: PayloadAction<OutboxItem[]>) {
      state.loadStatus = 'ready';
      state.items = payload;
    },
    outboxLoadFailed(state) {
      state.loadStatus = 'failed';
    },
    itemAdded(state, { payload }: PayloadAction<OutboxItem>) {
      if (payload.kind === 'registration') {
        state.items = state.items.filter(({ kind }) => kind !== 'registration');
      }
      state.items.push(payload);
    },
    itemUpdated(state, { payload }: PayloadAction<OutboxItem>) {
      const index = state.items.findIndex(({ id }) => id === payload.id);
      if (index !== -1) state.items[index] = payload;
    },
    itemRemoved(state, { payload }: PayloadAction<OutboxItem>) {
      state.items = state.items.filter(({ id }) => id !== payload.id);
    },
  },
  selectors: {
    selectOutboxLoadStatus: (state) => state.loadStatus,
    selectOutboxItems: (state) => state.items,
    selectMessagesNewestFirst: createSelector([(state: OutboxState) => state.items], (items) =>
      items.filter((item) => item.kind === 'message').reverse(),
    ),
    selectRegistration: (state) => state.items.find((item) => item.kind === 'registration'),
    selectLastSenderName: (state) => state.items.at(-1)?.name ?? '',
  },
});

export const { outboxLoaded, outboxLoadFailed, itemAdded, itemUpdated, itemRemoved } =
  outboxSlice.actions;
export const {
  selectOutboxLoadStatus,
  selectOutboxItems,
  selectMessagesNewestFirst,
  selectRegistration,
  selectLastSenderName,
} = outboxSlice.selectors;
