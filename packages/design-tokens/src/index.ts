export * from './article-icons';
export * from './colors';
export * from './food-category-icons';
export * from './icons';
export * from './layout';
export * from './typography';
