export * from './bidi';
export * from './format-date';
export * from './language';
export * from './translator';
export * from './use-translation';
export * from './minute-of-day';
