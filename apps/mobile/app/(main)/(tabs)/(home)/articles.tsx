export { ArticlesScreen as default } from '../../../../src/features/articles/articles-screen';
