import type { Services, Unsubscribe } from '../services/services';
import type { AppStore } from './create-store';
import { startFeedSync } from './feed-sync';
import { startOutboxSender } from './outbox-sender';
import { startSentMealCheck } from './sent-meal-check';

const BACKGROUND_TASKS: ((store: AppStore, services: Services) => Unsubscribe)[] = [
  startSentMealCheck,
  startFeedSync,
  startOutboxSender,
];

/** Starts the tasks that run while setup is complete. "Delete all my data" stops them. */
export function startBackgroundTasks(store: AppStore, services: Services): Unsubscribe {
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(store, services));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
