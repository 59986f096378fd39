export * from './log-entries';
export * from './profiles';
export * from './settings';
export * from './feed';
export * from './foods';
export * from './outbox';
