import type { MessageFields, RegistrationFields } from '@miqdar/api-contract';
import { fetchReply } from '../../api/inbox';
import type { Delivery } from '../../database/schema';
import type { AppThunk, ThunkExtra } from '../state';
import {
  deleteOutboxItem,
  findOutboxItems,
  insertOutboxItem,
  updateOutboxItem,
  type OutboxItem,
} from './repository';
import {
  itemAdded,
  itemRemoved,
  itemUpdated,
  outboxLoaded,
  outboxLoadFailed,
  selectMessagesNewestFirst,
} from './slice';

export function loadOutbox(): AppThunk {
  return async (dispatch, _getState, { database, logError }) => {
    try {
      dispatch(outboxLoaded(await database.transaction(findOutboxItems)));
    } catch (error) {
      logError(error);
      dispatch(outboxLoadFailed());
    }
  };
}

export function enqueueMessage(fields: MessageFields): AppThunk {
  return (dispatch, _getState, extra) =>
    dispatch(addItem({ ...fields, ...createDelivery(extra), kind: 'message', reply: null }));
}

export function enqueueRegistration(fields: RegistrationFields): AppThunk {
  return (dispatch, _getState, extra) =>
    dispatch(addItem({ ...fields, ...createDelivery(extra), kind: 'registration' }));
}

/** Keeps the item's id, since the server may have stored an attempt whose response was lost. */
export function retryItem(item: OutboxItem): AppThunk {
  return updateItem({ ...item, status: 'pending', failedAttemptCount: 0 });
}

export function updateItem(item: OutboxItem): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.transaction((transaction) => updateOutboxItem(transaction, item));
    dispatch(itemUpdated(item));
  };
}

export function removeItem(item: OutboxItem): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.transaction((transaction) => deleteOutboxItem(transaction, item));
    dispatch(itemRemoved(item));
  };
}

/** Fetches the reply of each message in `messageStatus`. Resolves to false when any poll failed. */
export function pollReplies(
  messageStatus: 'sent' | 'answered',
  signal: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { httpClient }) => {
    const results = await Promise.allSettled(
      selectMessagesNewestFirst(getState()).map(async (message) => {
        if (message.status !== messageStatus || message.serverId === null) return;
        const reply = await fetchReply(httpClient, message.serverId, signal);
        if (reply === null || reply === message.reply) return;
        await dispatch(updateItem({ ...message, status: 'answered', reply }));
      }),
    );
    return results.every(({ status }) => status === 'fulfilled');
  };
}

function addItem(item: OutboxItem): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.transaction((transaction) => insertOutboxItem(transaction, item));
    dispatch(itemAdded(item));
  };
}

function createDelivery({ createId, getNowMs }: ThunkExtra): Delivery {
  return {
    id: createId(),
    status: 'pending',
    failedAttemptCount: 0,
    serverId: null,
    createdAt: getNowMs(),
    sentAt: null,
  };
}
