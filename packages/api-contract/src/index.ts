export * from './articles';
export * from './countries';
export * from './feed';
export * from './inbox-fields';
export * from './language';
export * from './messages';
export * from './phone-number';
export * from './registrations';
